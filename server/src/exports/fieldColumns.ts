import type { Answer } from '@crewdocket/domain/rules/answers';
import type { TemplateField } from '@crewdocket/domain/schemas/template';
import { groupBy, uniq } from 'es-toolkit';

/** The column of each field object. Fields with the same title share one. */
type ColumnTitles = Map<TemplateField, string>;

/** Returns `label`, numbered if necessary, and adds the result to `usedTitles`. */
export function reserveTitle(label: string, usedTitles: Set<string>): string {
  let title = label;
  for (let suffix = 2; usedTitles.has(title); suffix += 1) {
    title = `${label} (${suffix})`;
  }
  usedTitles.add(title);
  return title;
}

/**
 * Each of `histories` lists the fields of one template's or table's versions, newest first. Within
 * it a key keeps one column under its latest label, unless its unit changes.
 */
export function assignColumnTitles(
  histories: TemplateField[][],
  reservedTitles: string[],
): ColumnTitles {
  const titles: ColumnTitles = new Map();
  for (const history of histories) {
    const usedTitles = new Set(reservedTitles);
    for (const versions of Object.values(groupBy(history, ({ key, unit }) => `${key} ${unit}`))) {
      const [{ label, unit }] = versions as [TemplateField];
      const title = reserveTitle(unit === undefined ? label : `${label} (${unit})`, usedTitles);
      versions.forEach((field) => titles.set(field, title));
    }
  }
  return titles;
}

/** The distinct titles, and a function that puts a row's answers in their order. */
export function createColumnLayout<Cell>(
  columnTitles: ColumnTitles,
  toCell: (answer: Answer) => Cell,
) {
  const titles = uniq([...columnTitles.values()]);
  const columnIndexes = new Map(
    [...columnTitles].map(([field, title]) => [field, titles.indexOf(title)]),
  );

  function buildCells(answers: Answer[]): (Cell | null)[] {
    const cells = new Array<Cell | null>(titles.length).fill(null);
    for (const answer of answers) {
      const index = columnIndexes.get(answer.field);
      if (index !== undefined) {
        cells[index] = toCell(answer);
      }
    }
    return cells;
  }

  return { titles, buildCells };
}
