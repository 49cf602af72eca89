import { html } from '../../shared/html';

// Every length is in rem, so a print adapter corrects its engine's scale with the root font size.
// The adapter also sets the paper size and margins. iOS ignores `break-after: avoid`, so content
// that must share a page goes in one `.unbreakable` block.
export const STYLES = html`<style>
  html {
    font-size: 12pt;
    -webkit-text-size-adjust: none;
  }
  body {
    margin: 0;
    color: #000;
    font-family: 'Times New Roman', 'Liberation Serif', 'Noto Serif', 'DejaVu Serif', serif;
    font-variant-ligatures: none;
    line-height: 1.3;
    overflow-wrap: break-word;
  }
  h1 {
    margin: 0;
    font-size: 1.5rem;
    letter-spacing: 0.04em;
    text-align: center;
    text-transform: uppercase;
  }
  h2 {
    margin: 1.2rem 0 0.5rem;
    font-size: 1.08rem;
  }
  h3 {
    margin: 0.8rem 0 0.3rem;
    font-size: 1rem;
    font-style: italic;
  }
  a {
    color: inherit;
  }
  p {
    margin: 0 0 0.6rem;
    orphans: 2;
    widows: 2;
  }
  ol,
  ul {
    margin: 0 0 0.6rem;
    padding-left: 2.4rem;
  }
  li {
    margin-bottom: 0.25rem;
    break-inside: avoid;
  }
  ol.continued {
    margin-top: -0.35rem;
  }
  blockquote {
    margin: 0 2.4rem 0.6rem;
    white-space: pre-line;
  }
  .unbreakable {
    break-inside: avoid;
  }
  .subtitle {
    margin: 0.3rem 0 1.3rem;
    font-size: 1.17rem;
    text-align: center;
  }
  .centered {
    text-align: center;
  }
  .notice {
    margin: 0 0 0.7rem;
    padding: 0.45rem 0.7rem;
    border: 0.06rem solid;
  }
  .row {
    display: flex;
    gap: 2rem;
    margin-bottom: 0.6rem;
  }
  .row > * {
    flex: 1;
    min-width: 0;
  }
  .row > .wide {
    flex: 2;
  }
  .field {
    padding-top: 1.5rem;
  }
  .field.signature {
    padding-top: 2.2rem;
  }
  .caption {
    border-top: 0.06rem solid;
    font-size: 0.83rem;
  }
  .initialed {
    display: flex;
    gap: 1rem;
  }
  .initialed p {
    flex: 1;
  }
  .initials {
    width: 4.5rem;
    padding: 1.6rem 0 0.5rem;
    text-align: center;
  }
  .facts {
    margin-bottom: 0.6rem;
  }
  .fact {
    gap: 1rem;
    margin: 0;
    padding: 0.35rem 0;
    border-top: 0.06rem solid #999;
  }
  .multiline {
    white-space: pre-line;
  }
  .task {
    display: flex;
    gap: 0.7rem;
    margin-bottom: 0.35rem;
  }
  .task::before {
    flex: none;
    width: 0.7rem;
    height: 0.7rem;
    margin-top: 0.2rem;
    border: 0.06rem solid;
    content: '';
  }
  .guide {
    font-size: 0.88rem;
    line-height: 1.25;
  }
  .guide h1 {
    font-size: 1.4rem;
    letter-spacing: 0;
    text-transform: none;
  }
  .guide h2 {
    margin: 0.7rem 0 0.25rem;
    font-size: 1rem;
  }
  .guide .subtitle {
    margin-bottom: 0.6rem;
    font-size: 1.08rem;
  }
  .guide ol,
  .guide ul {
    padding-left: 1.5rem;
  }
  .guide li {
    margin-bottom: 0.15rem;
  }
  .footnote {
    margin: 0.7rem 0 0;
    font-size: 0.75rem;
  }
</style>`;
