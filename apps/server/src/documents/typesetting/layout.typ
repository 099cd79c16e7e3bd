// Draws the `Content` of content.ts. Its strings are only ever shown, never evaluated.
#let doc = json(bytes(sys.inputs.content))
#let colour = doc.colours.pairs().map(((name, hex)) => (name, rgb(hex))).to-dict()

#let margin = 18mm
#let page-width = 210mm - 2 * margin
#let hairline = 0.6pt + colour.line
#let cell-inset = (x: 5pt, y: 6.5pt)

// Scripts that are written without spaces have line-breaking rules of their own.
#let long-word = regex("[^\s\p{Han}\p{Hiragana}\p{Katakana}\p{Thai}\p{Lao}\p{Khmer}\p{Myanmar}\p{Tibetan}]{7,}")

// Typst lets a word that is wider than its column run over, so such a word may break anywhere.
#let wrapped(words, width) = {
  show long-word: word => context {
    if measure(word.text).width > width { word.text.clusters().join(sym.zws) } else { word }
  }
  words
}

#let looks = (
  plain: body => body,
  strong: text.with(weight: "bold"),
  quiet: text.with(size: 8pt, fill: colour.muted),
  warning: text.with(size: 8pt, fill: colour.warning),
  code: text.with(size: 7.5pt, font: "DejaVu Sans Mono"),
  struck: body => strike(text(fill: colour.muted, body)),
)

#let passage(paragraphs, width) = for each in paragraphs {
  block(spacing: 6pt, looks.at(each.look)(wrapped(each.text, width)))
}

#let caption(words) = text(size: 7.5pt, weight: "bold", fill: colour.muted, words)

// What might not fit on one page has to be allowed to split, or its end would be lost.
#let is-tall(paragraphs) = {
  paragraphs.map(each => each.text.split("\n").len() + each.text.codepoints().len() / 40).sum(default: 0) > 25
}

#let draw-facts(part) = {
  let (gutter, inset) = (14pt, if part.boxed { 12pt } else { 0pt })
  let width = (page-width - 2 * inset - (part.across - 1) * gutter) / part.across
  let fact(each) = grid.cell(breakable: is-tall(each.paragraphs), {
    block(below: 6.5pt, sticky: true, caption(each.label))
    passage(each.paragraphs, width)
  })
  block(
    fill: if part.boxed { colour.field },
    inset: inset,
    radius: 6pt,
    grid(columns: (width,) * part.across, gutter: gutter, ..part.facts.map(fact)),
  )
}

#let draw-total(total) = grid(
  columns: (1fr, auto),
  gutter: 18pt,
  align: right + horizon,
  {
    strong(total.label)
    if "note" in total { linebreak() + (looks.quiet)(total.note) }
  },
  text(size: 14pt, weight: "bold", total.amount),
)

#let draw-table(part) = {
  let shares = part.columns.map(column => column.width)
  let widths = shares.map(share => page-width * share / shares.sum())
  let row(cells) = {
    let breakable = cells.any(is-tall)
    cells.zip(widths).map(((cell, width)) => table.cell(breakable: breakable, passage(cell, width - 2 * cell-inset.x)))
  }
  let total = if "total" in part {
    let cell = table.cell.with(colspan: widths.len(), inset: (top: 12pt), breakable: false)
    (table.footer(repeat: false, cell(stroke: (top: 0.8pt + colour.text, bottom: none), draw-total(part.total))),)
  }
  table(
    columns: widths,
    align: part.columns.map(column => if "align" in column { right } else { left }),
    inset: cell-inset,
    stroke: (_, y) => (bottom: if y == 0 { 0.8pt + colour.text } else { hairline }),
    table.header(..part.columns.map(column => caption(column.title))),
    ..part.rows.map(row).flatten(),
    ..total,
  )
}

#let draw = (
  title: part => block(above: 22pt, text(size: 13pt, weight: "bold", wrapped(part.text, page-width))),
  heading: part => heading(part.text),
  prose: part => block(passage(part.paragraphs, page-width)),
  facts: draw-facts,
  table: draw-table,
)

#let letterhead = {
  let width = page-width * 0.55
  grid(
    columns: (width, 1fr),
    align: (left, right),
    {
      if doc.hasLogo {
        let logo = image.with(read("logo", encoding: none), alt: doc.company.name)
        block(below: 11pt, context if measure(logo(height: 15mm)).width > 60mm { logo(width: 60mm) } else { logo(height: 15mm) })
      }
      block(below: 8pt, text(size: 12pt, weight: "bold", wrapped(doc.company.name, width)))
      text(fill: colour.muted, wrapped(doc.company.address, width))
    },
    {
      block(below: 11pt, text(size: 21pt, weight: "bold", fill: colour.ink, doc.name))
      text(size: 12pt, doc.number)
    },
  )
  line(length: 100%, stroke: 1.5pt + colour.ink)
}

#let footer = context {
  set text(size: 7.5pt, fill: colour.muted)
  grid(
    columns: (1fr, auto),
    gutter: 18pt,
    wrapped(doc.company.name, page-width / 2),
    [#doc.name #doc.number · Page #counter(page).display() of #counter(page).final().first()],
  )
}

#set document(title: doc.name + " " + doc.number, author: doc.company.name)
#set text(font: doc.fonts, size: 9pt, fill: colour.text, lang: "en", ligatures: false)
#set par(spacing: 16pt)
#set page(paper: "a4", margin: (rest: margin, bottom: 24mm), footer: footer)
#show heading: set text(size: 11.5pt, fill: colour.ink)
#show heading: set block(above: 24pt, below: 9pt)

#letterhead
#for part in doc.blocks { draw.at(part.kind)(part) }
