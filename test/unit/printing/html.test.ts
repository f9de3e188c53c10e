import { html, renderMultilineText } from '@/lib/printing/html';
import { renderPaperDocument } from '@/lib/printing/paperLayout';

const MARKUP_NAME = '<b>Al</b> & "Bo"';
const ESCAPED_NAME = '&lt;b&gt;Al&lt;/b&gt; &amp; &quot;Bo&quot;';

describe('html', () => {
  test('escapes an interpolated string', () => {
    expect(html`<p>${MARKUP_NAME}</p>`.markup).toBe(`<p>${ESCAPED_NAME}</p>`);
  });

  test('does not escape a nested template twice', () => {
    expect(html`<p>${html`<i>${'&'}</i>`}</p>`.markup).toBe('<p><i>&amp;</i></p>');
  });

  test('concatenates and escapes the elements of an array', () => {
    expect(html`${['<', ['>']]}`.markup).toBe('&lt;&gt;');
  });

  test('omits false, null and undefined but keeps zero', () => {
    expect(html`${false}${null}${undefined}${0}`.markup).toBe('0');
  });
});

test('renderMultilineText keeps line breaks between escaped lines', () => {
  expect(renderMultilineText('a<\r\nb').markup).toBe('a&lt;<br />b');
});

test('renderPaperDocument escapes the title, subtitle and school name', () => {
  const { markup } = renderPaperDocument(
    { title: MARKUP_NAME, subtitle: MARKUP_NAME, body: html`` },
    { schoolName: MARKUP_NAME, today: '2026-10-14' },
  );
  expect(markup).toContain(ESCAPED_NAME);
  expect(markup).not.toContain('<b>');
});
