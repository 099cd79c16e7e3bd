/** @jsxRuntime automatic @jsxImportSource preact */
import { palette, RADII } from '@countersign/design';
import { renderToString } from 'preact-render-to-string';
import { FONT } from '../pages/styles';
import type { Mail } from './mail-types';

export const LOGO_CID = 'logo@countersign';

const colours = palette('light');

// Mail programs drop style sheets and most layout, hence the tables and inline styles.
const styles = {
  body: `margin:0;padding:24px 12px;background:${colours.tint};color:${colours.text};font:15px/22px ${FONT}`,
  card: `max-width:520px;margin:0 auto;padding:32px;background:${colours.card};border-radius:${RADII.card}px`,
  name: `padding-left:12px;font-size:17px;font-weight:700;color:${colours.ink}`,
  heading: 'margin:28px 0 12px;font-size:21px;line-height:28px',
  paragraph: 'margin:0 0 8px;overflow-wrap:anywhere',
  code: `margin:20px 0;padding:18px;text-align:center;font-size:30px;line-height:36px;font-weight:700;letter-spacing:5px;color:${colours.ink};background:${colours.tint};border-radius:${RADII.card}px`,
  link: `display:inline-block;margin:16px 0 8px;padding:13px 28px;border-radius:24px;background:${colours.end};color:#fff;font-weight:600;text-decoration:none`,
  section: 'margin:24px 0 4px;font-size:15px',
  item: `padding:10px 0;border-top:1px solid ${colours.tint};overflow-wrap:anywhere`,
  itemLink: `color:${colours.ink};font-weight:600;text-decoration:none`,
  quiet: `font-size:13px;line-height:18px;font-weight:400;color:${colours.muted}`,
};

export function mailHtml({
  locale,
  subject,
  sender,
  heading,
  paragraphs,
  code,
  sections = [],
  link,
  footnote,
}: Mail): string {
  return `<!doctype html>${renderToString(
    <html lang={locale}>
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{subject}</title>
      </head>
      <body style={styles.body}>
        <div style={styles.card}>
          <table role="presentation">
            <tbody>
              <tr>
                <td>
                  <img src={`cid:${LOGO_CID}`} width="44" height="44" alt="" style="display:block" />
                </td>
                <td style={styles.name}>
                  Countersign<div style={styles.quiet}>{sender}</div>
                </td>
              </tr>
            </tbody>
          </table>
          <h1 style={styles.heading}>{heading}</h1>
          {paragraphs.map((paragraph) => (
            <p style={styles.paragraph}>{paragraph}</p>
          ))}
          {code && <div style={styles.code}>{code}</div>}
          {sections.map((section) => (
            <div>
              <h2 style={styles.section}>{section.heading}</h2>
              {section.items.map(({ label, url, note }) => (
                <div style={styles.item}>
                  <a href={url} style={styles.itemLink}>
                    {label}
                  </a>
                  <div style={styles.quiet}>{note}</div>
                </div>
              ))}
            </div>
          ))}
          {link && (
            <a href={link.url} style={styles.link}>
              {link.label}
            </a>
          )}
          <p style={`margin:16px 0 0;${styles.quiet}`}>{footnote}</p>
        </div>
      </body>
    </html>,
  )}`;
}

export function mailText({ sender, heading, paragraphs, code, sections = [], link, footnote }: Mail): string {
  const parts = [
    heading,
    paragraphs.join('\n'),
    code,
    ...sections.map((section) =>
      [section.heading, ...section.items.map(({ label, note, url }) => `- ${label}\n  ${note}\n  ${url}`)].join('\n'),
    ),
    link && `${link.label}: ${link.url}`,
    footnote,
    `Countersign · ${sender}`,
  ];
  return `${parts.filter(Boolean).join('\n\n')}\n`;
}
