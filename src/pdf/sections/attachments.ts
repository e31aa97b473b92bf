import { getKeys } from '@/domain/collections';
import { formatTimestamp } from '@/domain/dates';
import {
  ATTACHMENT_CATEGORY_LABELS,
  FILE_EXTENSIONS,
  formatFileSize,
  isImageMime,
  type Attachment,
} from '@/domain/files';

import { joinBlocks, renderText, splitIntoRows } from '../blocks';
import { html, type Html } from '../html';
import type { PrintInput } from '../printInput';
import { renderTable, type Column } from '../table';

export function isSitePhoto({ category, mime }: Attachment): boolean {
  return category === 'Image' && isImageMime(mime);
}

export function renderPhotos({ content, photoUris }: PrintInput): Html[] {
  const figures = content.attachments
    .filter(({ id }) => photoUris.has(id))
    .map(
      ({ id, title }, index) => html`
        <figure>
          <div class="photo"><img src="${photoUris.get(id)}" alt="" /></div>
          <figcaption><b>Photo ${index + 1}</b>${renderText(title)}</figcaption>
        </figure>
      `,
    );
  return splitIntoRows(figures, 2).map((row) => html`<div class="photos unbroken">${row}</div>`);
}

export function renderAttachmentRegister({ content, company, photoUris }: PrintInput): Html[] {
  const columns: Column<Attachment>[] = [
    {
      heading: 'Title',
      width: 42,
      renderCell: (attachment) => {
        const isOmittedPhoto = isSitePhoto(attachment) && !photoUris.has(attachment.id);
        return joinBlocks([
          renderText(attachment.title, 'strong'),
          isOmittedPhoto && renderText('Not shown: the image could not be read.', 'note'),
        ]);
      },
    },
    { heading: 'Category', width: 21, renderCell: ({ category }) => renderText(ATTACHMENT_CATEGORY_LABELS[category]) },
    {
      heading: 'File',
      width: 16,
      renderCell: ({ mime, sizeBytes }) =>
        renderText(`${FILE_EXTENSIONS[mime].toUpperCase()}, ${formatFileSize(sizeBytes)}`),
    },
    {
      heading: 'Added',
      width: 21,
      renderCell: ({ addedAt }) => renderText(formatTimestamp(addedAt, company.dateFormat)),
    },
  ];
  const attachments = getKeys(ATTACHMENT_CATEGORY_LABELS).flatMap((category) =>
    content.attachments.filter((attachment) => attachment.category === category),
  );
  return renderTable(columns, attachments);
}
