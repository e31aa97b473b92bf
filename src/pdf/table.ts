// Rows are flex containers because WebKit splits a `<tr>` across pages despite `break-inside: avoid`.
import { prependHeading } from './blocks';
import { html, type Html } from './html';

export interface Column<Row> {
  heading: string;
  /** Relative to the other columns. */
  width: number;
  renderCell: (row: Row) => Html | null;
  /** Fills an empty cell of a column that has content in another row. */
  placeholder?: string;
  /** Keeps the column when every cell is empty, to be filled in on paper. */
  isWritable?: boolean;
}

interface TableLayout<Row> {
  headingRow: Html;
  renderRow: (row: Row) => Html;
}

/** Omits each column that is empty in all of `rows`. */
export function createTableLayout<Row>(
  allColumns: Column<Row>[],
  rows: readonly Row[],
  rowClassName = '',
): TableLayout<Row> {
  const columns = allColumns.filter((column) => column.isWritable || rows.some((row) => column.renderCell(row)));
  const totalWidth = columns.reduce((sum, column) => sum + column.width, 0);

  function renderCells(getContent: (column: Column<Row>) => Html | string | undefined): Html[] {
    return columns.map(
      (column) =>
        html`<div class="cell" style="width:${(100 * column.width) / totalWidth}%">${getContent(column)}</div>`,
    );
  }

  return {
    headingRow: html`<div class="row headings">${renderCells((column) => column.heading)}</div>`,
    renderRow: (row) => {
      const cells = renderCells((column) => column.renderCell(row) ?? column.placeholder);
      return html`<div class="row ${rowClassName}">${cells}</div>`;
    },
  };
}

export function renderTable<Row>(columns: Column<Row>[], rows: readonly Row[], rowClassName = ''): Html[] {
  const { headingRow, renderRow } = createTableLayout(columns, rows, rowClassName);
  return prependHeading(headingRow, rows.map(renderRow));
}
