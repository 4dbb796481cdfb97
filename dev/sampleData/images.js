const SVG_URI_PREFIX = 'data:image/svg+xml;base64,';

export const IMAGE_SIZE = { width: 900, height: 1200 };

const COLOR_SCHEMES = [
  { wall: '#F6DDC4', shelf: '#D9A877', bottle: '#B9743A', jar: '#FFF8EE' },
  { wall: '#DCE9E0', shelf: '#B7A58C', bottle: '#5E8F7C', jar: '#FFFFFF' },
  { wall: '#E6DFF2', shelf: '#BFA9A0', bottle: '#7E73BE', jar: '#FFF6F2' },
  { wall: '#F4D6D0', shelf: '#CFA68A', bottle: '#C5705D', jar: '#FFFBF4' },
];

/** Draws a bathroom shelf whose colors and plant height depend on `index`. */
export function createSampleImageBytes(index) {
  const { wall, shelf, bottle, jar } = COLOR_SCHEMES[index % COLOR_SCHEMES.length];
  const leafCount = 2 + (index % 3);
  const leaves = Array.from({ length: leafCount }, (_, leafIndex) => {
    const y = 222 - leafIndex * 34;
    return `<path d="M222 ${y}c-26 0-40-14-42-34 24 0 40 12 42 34zm0-14c2-22 16-34 40-34-2 20-16 34-40 34z"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE.width}" height="${IMAGE_SIZE.height}" viewBox="0 0 300 400" data-index="${index}">
    <rect width="300" height="400" fill="${wall}"/>
    <path d="M40 0h120L60 300H0V120z" fill="#FFFFFF" opacity=".3"/>
    <rect y="300" width="300" height="100" fill="${shelf}"/>
    <ellipse cx="160" cy="322" rx="122" ry="10" opacity=".1"/>
    <g fill="#4E8A6B"><rect x="220" y="${240 - leafCount * 34}" width="4" height="${leafCount * 34 + 20}"/>${leaves.join('')}</g>
    <path d="M190 252h64l-8 70h-48z" fill="${jar}"/>
    <rect x="68" y="140" width="22" height="50" rx="10" fill="#4A3F38"/>
    <rect x="48" y="182" width="62" height="140" rx="16" fill="${bottle}"/>
    <rect x="58" y="226" width="42" height="56" rx="4" fill="${jar}"/>
    <rect x="118" y="286" width="64" height="42" rx="10" fill="${jar}"/>
    <rect x="116" y="274" width="68" height="18" rx="5" fill="${bottle}"/>
  </svg>`;
  return new TextEncoder().encode(svg);
}

export function encodeSvgUri(bytes) {
  return SVG_URI_PREFIX + btoa(new TextDecoder().decode(bytes));
}

export function decodeSvgUri(uri) {
  if (!uri.startsWith(SVG_URI_PREFIX)) throw new Error(`uri "${uri}" is not a sample image`);
  return new TextEncoder().encode(atob(uri.slice(SVG_URI_PREFIX.length)));
}

export function createSampleImageUri(index) {
  return encodeSvgUri(createSampleImageBytes(index));
}
