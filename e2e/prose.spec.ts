import { expect, test } from './support/fixtures';
import { content } from './support/study';

const richestIn = (latex) => {
  const count = (point) => JSON.stringify(point).split(latex).length;
  return content.points.reduce((best, point) => (count(point) > count(best) ? point : best));
};

/** Runs in the page. A paragraph is a wrapping row of words and pieces of maths, parted by full-width breaks. */
function layoutFaults() {
  const rows = new Set(
    [...document.querySelectorAll('[role=img]')].map(({ parentElement }) => parentElement),
  );
  const paragraphs = [...rows].filter((row) => getComputedStyle(row).flexWrap === 'wrap');
  const faults = paragraphs.flatMap((paragraph) => {
    const lines = [[]];
    for (const part of paragraph.children) {
      if (part.childNodes.length === 0) lines.push([]);
      else lines.at(-1).push(part);
    }
    const ink = (part) => (part.querySelector('svg') ?? part).getBoundingClientRect();
    const baseline = (part) => {
      if (part.querySelector('svg')) return part.getBoundingClientRect().bottom;
      const probe = part.appendChild(document.createElement('span'));
      probe.style.display = 'inline-block';
      const { bottom } = probe.getBoundingClientRect();
      probe.remove();
      return bottom;
    };
    return lines.flatMap((line, index) => {
      const baselines = line.map(baseline);
      const top = Math.min(...line.map((part) => ink(part).top));
      return [
        Math.max(...baselines) - Math.min(...baselines) > 0.6 && 'is off its baseline',
        lines[index - 1]?.some((part) => ink(part).bottom > top) && 'overlaps the line above',
        line.at(-1).getBoundingClientRect().right > paragraph.getBoundingClientRect().right + 0.5 &&
          'overflows',
        /^[，。、；：）]/.test(line[0].textContent) && 'starts with punctuation',
      ].flatMap((fault) => (fault ? `line ${index + 1} of ${paragraph.textContent} ${fault}` : []));
    });
  });
  return { hasParagraphs: paragraphs.length > 0, faults };
}

test.use({ viewport: { width: 320, height: 568 } });

for (const latex of ['\\frac', '\\sqrt', '{cases}', '{array}']) {
  test(`On a small phone, the page with the most ${latex} keeps its maths on the baseline and inside its lines`, async ({
    page,
  }) => {
    await page.goto(`/point/${richestIn(latex).id}`);
    await expect.poll(() => page.evaluate(layoutFaults)).toEqual({ hasParagraphs: true, faults: [] });
  });
}
