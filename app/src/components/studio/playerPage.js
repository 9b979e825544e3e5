import {LANGUAGE_NAMES, LOCALES} from '../../../../core/locales';
import {addressOf} from '../../services/api';
import {colours, tint} from '../../theme';

// A cue's own size is a twentieth of the picture's height, too small to read on an upright phone.
const STYLE = `
  html, body, video {display: block; width: 100%; height: 100%; margin: 0; background: ${colours.shell}}
  video:not(:fullscreen) {object-position: top}
  ::cue {font: 500 max(15px, 5vh) system-ui, sans-serif; background: ${tint(colours.shell, 0.8)}}`;

const asText = text => text.replace(/[&<>"']/g, mark => `&#${mark.charCodeAt(0)};`);
const link = path => asText(addressOf(path));

/** The HTML that plays an episode from `fromS`, with `language`'s subtitles. It has no script. */
export const playerPage = ({videoUrl, posterUrl, subtitleUrls}, {title, language, fromS}) => {
  const fragment = fromS > 0 ? `#t=${fromS.toFixed(1)}` : '';
  const tracks = LOCALES.filter(locale => subtitleUrls[locale]).map(
    locale =>
      `<track kind="subtitles" srclang="${locale}" label="${LANGUAGE_NAMES[locale]}"
        src="${link(subtitleUrls[locale])}"${locale === language ? ' default' : ''}>`,
  );
  return `<!doctype html>
    <html lang="${language}">
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <title>${asText(title)}</title>
      <style>${STYLE}</style>
      <video controls autoplay playsinline controlslist="nodownload" aria-label="${asText(title)}"
        src="${link(videoUrl)}${fragment}" poster="${link(posterUrl)}">${tracks.join('')}</video>
    </html>`;
};
