import type { SharedPhoto } from '@tsuzuri/contract';
import type { OpenShare } from '../shares/queries';
import { card } from './frame';
import { html } from './html';
import { WORDS } from './words';

function figure({ token, report }: OpenShare, { file, number, label, caption, takenAt }: SharedPhoto) {
  return html`<figure>
    <a href="${token}/files/${file}">
      <img loading="lazy" src="${token}/thumbnails/${file}" alt="${WORDS[report.language].photo(number)}" />
    </a>
    <figcaption>
      <p><b>No.${number}</b> ${label && html`<span class="tag">${label}</span>`}</p>
      ${caption && html`<p class="written">${caption}</p>`}
      ${takenAt && html`<p class="quiet">${takenAt}</p>`}
    </figcaption>
  </figure>`;
}

function row(share: OpenShare, photos: SharedPhoto[]) {
  const isUpright = ({ file }: SharedPhoto) => {
    const image = share.files.get(file);
    return (image?.height ?? 0) > (image?.width ?? 0);
  };
  const shape = photos.every(isUpright) ? 'row upright' : 'row';
  return html`<div class="${shape}">${photos.map((photo) => figure(share, photo))}</div>`;
}

/** Each frame has its shape before its thumbnail loads, so only those near the screen are fetched. */
export const photoSections = (share: OpenShare) =>
  share.report.sections.map(({ heading, areas }) => {
    const content = areas.map(({ name, rows }) => [
      name && html`<h3>${name}</h3>`,
      rows.map((photos) => row(share, photos)),
    ]);
    return card(heading, html`${content}`);
  });
