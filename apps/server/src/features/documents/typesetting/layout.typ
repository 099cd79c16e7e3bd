// Draws the `Content` of content.ts. Its strings are only ever shown, never evaluated.
#let doc = json(bytes(sys.inputs.content))
#let colour = doc.colours.pairs().map(((name, hex)) => (name, rgb(hex))).to-dict()

#let margin = 18mm
#let page-width = 210mm - 2 * margin
#let rule = 0.8pt + colour.text
#let hairline = 0.6pt + colour.line
#let cell-inset = (x: 5pt, y: 6.5pt)

// Scripts that are written without spaces have line-breaking rules of their own.
#let word-pattern = regex("[^ \t\n\p{Han}\p{Hiragana}\p{Katakana}\p{Thai}\p{Lao}\p{Khmer}\p{Myanmar}\p{Tibetan}]+")
#let (widest-letter, widest-digit) = (12pt, 5.5pt)
#let most-shrinking = 1.4
#let widest-word = page-width * 0.4

#let pieces-of(word, width) = {
  let (letters, excess) = (word.clusters(), measure(word).width / width)
  if excess <= 1 or letters.len() == 1 { return (word,) }
  letters.chunks(calc.max(1, int(0.96 * letters.len() / excess))).map(piece => pieces-of(piece.join(), width)).flatten()
}

// An address or a double name is cut after its punctuation, and a part is cut only if it is too long by itself.
#let lines-of(word, width) = {
  let lines = ()
  for part in word.matches(regex("[^-/@._]+[-/@._]*|[-/@._]+")) {
    if lines.len() > 0 and measure(lines.last() + part.text).width <= width {
      lines.last() += part.text
    } else {
      lines += pieces-of(part.text, width)
    }
  }
  lines
}

// Typst lets a word that is wider than its room run over. Here it shrinks, or is cut if it would get too small to read.
#let fit-word(word, width, figures) = context {
  let excess = measure(word).width / width
  if figures or excess <= most-shrinking { text(size: 1em / calc.max(1, excess), word) } else { lines-of(word, width).join("\n") }
}

// Measuring is slow, and a show rule slower still, so only words that might run over are picked out.
#let fitted(words, width, figures: false) = {
  let sure-to-fit = width / if figures { widest-digit } else { widest-letter }
  if calc.max(..words.split(" ").map(str.len)) <= sure-to-fit { return words }
  let drawn = 0
  for word in words.matches(word-pattern).filter(word => word.text.clusters().len() > sure-to-fit) {
    words.slice(drawn, word.start) + fit-word(word.text, width, figures)
    drawn = word.end
  }
  words.slice(drawn)
}

#let looks = (
  plain: body => body,
  strong: text.with(weight: "bold"),
  quiet: text.with(size: 8pt, fill: colour.muted),
  warning: text.with(size: 8pt, fill: colour.warning),
  code: text.with(size: 7.5pt, font: "DejaVu Sans Mono"),
  struck: body => strike(text(fill: colour.muted, body)),
)

#let passage(paragraphs, ..room) = {
  paragraphs.map(each => looks.at(each.look)(fitted(each.text, ..room))).join(linebreak())
}

#let caption(words) = text(size: 7.5pt, weight: "bold", fill: colour.muted, words)

// What might not fit on one page has to be allowed to split, or its end would be lost.
#let is-tall(paragraphs) = {
  paragraphs.map(each => each.text.split("\n").len() + each.text.codepoints().len() / 40).sum(default: 0) > 25
}

// Typst caches every call of a user function, so calling one for each word would cost memory.
#let longest-words(paragraph) = {
  // Not at every kind of space: an amount such as 1 250,50 € holds spaces at which it cannot break.
  let words = paragraph.text.replace("\n", " ").split(" ").rev().sorted(key: str.len).rev()
  let first = words.position(word => word.len() < 100)
  if first == none { return () }
  words.slice(first, calc.min(first + 3, words.len())).map(word => (word, paragraph.look))
}

// The room that a column's longest words take. One that no column could hold is left to be cut.
#let room-needed(paragraphs) = {
  let longest = paragraphs.map(longest-words).sum(default: ()).sorted(key: ((word, _)) => -word.len())
  let widths = longest.slice(0, calc.min(3, longest.len())).map(((word, look)) => measure(looks.at(look)(word)).width)
  calc.max(0pt, ..widths.filter(width => width <= widest-word)) + 1pt
}

// Columns that are too narrow for their words take room from the others, by how much each has to spare.
#let widened(widths, needs) = {
  let lacks = widths.zip(needs).map(((width, need)) => calc.max(0pt, need - width))
  let spares = widths.zip(needs).map(((width, need)) => calc.max(0pt, width - need))
  let moved = calc.min(lacks.sum(), spares.sum())
  if moved == 0pt { return widths }
  widths.zip(lacks, spares).map(((width, lack, spare)) => width + moved * (lack / lacks.sum() - spare / spares.sum()))
}

#let draw-fields(part) = context {
  let (gutter, inset) = (14pt, if part.boxed { 12pt } else { 0pt })
  let width = (page-width - 2 * inset - (part.across - 1) * gutter) / part.across
  let column(index) = part.fields.chunks(part.across).map(row => row.at(index, default: (paragraphs: ())).paragraphs)
  let widths = widened((width,) * part.across, range(part.across).map(index => room-needed(column(index).flatten())))
  let breakable = part.fields.any(each => is-tall(each.paragraphs))
  let field((index, each)) = grid.cell(breakable: breakable, {
    let room = widths.at(calc.rem(index, part.across))
    block(below: 6.5pt, sticky: true, caption(fitted(each.label, room)))
    passage(each.paragraphs, room)
  })
  block(
    fill: if part.boxed { colour.field },
    inset: if part.boxed { inset } else { (top: 4pt) },
    radius: 6pt,
    grid(columns: widths, gutter: gutter, ..part.fields.enumerate().map(field)),
  )
}

#let draw-total(total) = {
  let wording = strong(total.label) + if "note" in total { linebreak() + (looks.quiet)(total.note) }
  let amount = text(size: 14pt, weight: "bold", total.amount)
  place(top + right, line(length: page-width, stroke: rule))
  let sums = total.at("sums", default: ()).map(row => (row.label, row.amount)).flatten()
  pad(top: 12pt, right: cell-inset.x, grid(
    columns: (1fr, auto), column-gutter: 18pt, row-gutter: 10pt, align: right + horizon, ..sums, wording, amount,
  ))
}

#let column-widths(part) = {
  let shares = part.columns.map(column => column.width)
  let needs = part.columns.enumerate().map(((index, column)) => 2 * cell-inset.x + calc.max(
    measure(caption(column.title)).width,
    room-needed(part.rows.map(cells => cells.at(index)).flatten()),
  ))
  widened(shares.map(share => page-width * share / shares.sum()), needs)
}

#let draw-table(part) = context {
  let widths = column-widths(part)
  let has-total = "total" in part
  let row((index, cells)) = {
    let breakable = cells.any(is-tall)
    for (cell, width, column) in cells.zip(widths, part.columns) {
      (table.cell(breakable: breakable, passage(cell, width - 2 * cell-inset.x, figures: "align" in column)),)
    }
    if has-total { (table.cell(breakable: breakable, rowspan: if index == part.rows.len() - 1 { 2 } else { 1 })[],) }
  }
  let total = if has-total { (table.cell(colspan: widths.len(), inset: 0pt, breakable: false, draw-total(part.total)),) }
  table(
    // A cell in this unseen column ties the total to the last row, so that it never stands alone on a page.
    columns: widths + if has-total { (0pt,) },
    align: part.columns.map(column => if "align" in column { right } else { left }),
    inset: cell-inset,
    stroke: (_, y) => (bottom: if y == 0 { rule } else if not has-total or y < part.rows.len() { hairline }),
    table.header(..part.columns.map(column => caption(column.title))),
    ..part.rows.enumerate().map(row).flatten(),
    ..total,
  )
}

#let draw-notice(part) = block(width: 100%, inset: 12pt, radius: 6pt, stroke: 1.5pt + colour.warning, {
  block(below: 8pt, text(size: 13pt, weight: "bold", fill: colour.warning, part.title))
  part.text
})

#let draw = (
  title: part => block(above: 22pt, text(size: 13pt, weight: "bold", fitted(part.text, page-width))),
  heading: part => heading(part.text),
  prose: part => block(passage(part.paragraphs, page-width)),
  notice: draw-notice,
  fields: draw-fields,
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
      block(below: 8pt, text(size: 12pt, weight: "bold", fitted(doc.company.name, width)))
      text(fill: colour.muted, fitted(doc.company.address, width))
    },
    {
      block(below: 11pt, text(size: 21pt, weight: "bold", fill: colour.ink, doc.name))
      text(size: 12pt, doc.number)
    },
  )
  line(length: 100%, stroke: 1.5pt + colour.ink)
}

#let footer = context {
  let page-numbers = (current: counter(page).get(), last: counter(page).final())
  set text(size: 7.5pt, fill: colour.muted)
  grid(
    columns: (1fr, auto),
    gutter: 18pt,
    fitted(doc.company.name, page-width / 2),
    doc.footer.map(part => if type(part) == str { part } else { str(page-numbers.at(part.page).first()) }).join(),
  )
}

#set document(title: doc.name + " " + doc.number, author: doc.company.name)
#set text(font: doc.fonts, size: 9pt, fill: colour.text, lang: doc.language, ligatures: false)
#set par(spacing: 16pt)
#set page(paper: "a4", margin: (rest: margin, bottom: 24mm), footer: footer)
#show heading: set text(size: 11.5pt, fill: colour.ink)
#show heading: set block(above: 24pt, below: 9pt)

#if "attachment" in doc {
  let (name, mimeType, description) = doc.attachment
  pdf.attach(name, read("attachment", encoding: none), relationship: "source", mime-type: mimeType, description: description)
}

#letterhead
#for part in doc.blocks { draw.at(part.kind)(part) }
