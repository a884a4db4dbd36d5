import type { Drawing } from '@/services/ports/images';

const PAINTS = `<defs>
  <linearGradient id="steel"><stop stop-color="#7d8792"/><stop offset=".45" stop-color="#f1f4f7"/><stop offset="1" stop-color="#8b959f"/></linearGradient>
  <linearGradient id="enamel" x2="0" y2="1"><stop stop-color="#fff"/><stop offset="1" stop-color="#d3d9de"/></linearGradient>
  <radialGradient id="shade" r=".75"><stop offset=".55" stop-opacity="0"/><stop offset="1" stop-opacity=".3"/></radialGradient>
  <pattern id="tiles" width="40" height="40" patternUnits="userSpaceOnUse"><path d="M0 0h40v40H0z" fill="none" stroke="#fff" stroke-width="3"/></pattern>
  <pattern id="boards" width="130" height="16" patternUnits="userSpaceOnUse"><path d="M0 0h130v16H0z" fill="#b98d5c" stroke="#8f683d"/></pattern>
</defs>`;

interface Place {
  shapes: string;
  stain: { colour: string; area: [x: number, y: number, width: number, height: number] };
}

const PLACES: Record<string, Place> = {
  bath: {
    shapes: `<path d="M0 0h400v300H0z" fill="#c9e0e6"/><path d="M0 0h400v300H0z" fill="url(#tiles)"/>
      <path d="M0 262h400v38H0z" fill="#9aa7ad"/><rect x="62" y="26" width="84" height="104" rx="6" fill="#e9f5fa" stroke="#98a6ae" stroke-width="3"/>
      <path d="M232 132c-6 46 56 36 52-80" fill="none" stroke="#8b959f" stroke-width="4"/><ellipse cx="278" cy="44" rx="17" ry="11" fill="url(#steel)"/>
      <rect x="190" y="120" width="66" height="15" rx="7" fill="url(#steel)"/><rect x="208" y="130" width="10" height="24" rx="4" fill="url(#steel)"/>
      <rect x="30" y="180" width="340" height="96" rx="12" fill="url(#enamel)"/><rect x="20" y="170" width="360" height="18" rx="9" fill="#fff" stroke="#c3ccd2"/>`,
    stain: { colour: '#39442c', area: [20, 130, 360, 70] },
  },
  kitchen: {
    shapes: `<path d="M0 0h400v300H0z" fill="#eadfc9"/><path d="M0 0h400v140H0z" fill="url(#tiles)"/>
      <path d="M0 140h400v96H0z" fill="url(#steel)"/><path d="M0 236h400v64H0z" fill="#7b5a3c"/><path d="M133 236v64M266 236v64" stroke="#553c26" stroke-width="3"/>
      <path d="M44 254h44M178 254h44M312 254h44" stroke="#d7dde2" stroke-width="5" stroke-linecap="round"/>
      <path d="M110 158h180l26 64H84z" fill="#98a2ab" stroke="#f1f4f7" stroke-width="4" stroke-linejoin="round"/><ellipse cx="200" cy="200" rx="22" ry="9" fill="#39414a"/>
      <path d="M232 150V84c0-34-48-34-48 0v16" fill="none" stroke="#a9b2ba" stroke-width="10" stroke-linecap="round"/><rect x="220" y="132" width="40" height="16" rx="6" fill="#7d8792"/>`,
    stain: { colour: '#7a5214', area: [70, 110, 260, 110] },
  },
  pipe: {
    shapes: `<path d="M0 0h400v300H0z" fill="#d8cdb9"/><path d="M0 0l40 20v210L0 300zM400 0l-40 20v210l40 70z" fill="#bfb29b"/><path d="M40 230h320l40 70H0z" fill="#e9e1d2"/>
      <path d="M90 0h220c-10 60-210 60-220 0z" fill="url(#enamel)"/>
      <path d="M180 44v106c0 38 46 38 46 0v-14c0-30 40-30 40 0v116" fill="none" stroke="#8b959f" stroke-width="20"/>
      <path d="M180 44v106c0 38 46 38 46 0v-14c0-30 40-30 40 0v116" fill="none" stroke="#dfe4e8" stroke-width="8"/>
      <path d="M165 96h30v15h-30zM251 196h30v15h-30z" fill="#6d7782"/><ellipse cx="266" cy="254" rx="24" ry="7" fill="#6d7782"/>
      <path d="M110 30v130" stroke="#a9b2ba" stroke-width="7"/><circle cx="110" cy="166" r="13" fill="url(#steel)"/><circle cx="110" cy="166" r="4" fill="#2f6fb5"/>`,
    stain: { colour: '#8a4318', area: [150, 160, 140, 120] },
  },
  room: {
    shapes: `<path d="M0 0h400v300H0z" fill="#f0ebe0"/><path d="M0 226h400v74H0z" fill="url(#boards)"/><path d="M0 216h400v10H0z" fill="#6f4f30"/>
      <path d="M226 44h140v136H226z" fill="#b5dcf5"/><path d="M226 180v-40h30v-22h34v36h36v-48h40v74z" fill="#8fb0c7"/>
      <path d="M226 44h140v136H226zM296 44v136" fill="none" stroke="#7d8792" stroke-width="6"/>
      <rect x="46" y="30" width="130" height="44" rx="9" fill="url(#enamel)" stroke="#c3ccd2"/><path d="M56 64h110" stroke="#6d7782" stroke-width="4"/>
      <rect x="60" y="176" width="16" height="24" rx="2" fill="#fff" stroke="#c3ccd2"/><path d="M65 184v8M71 184v8" stroke="#39414a" stroke-width="2"/>`,
    stain: { colour: '#5c4a2e', area: [40, 90, 170, 125] },
  },
};

function stains({ colour, area: [x, y, width, height] }: Place['stain']): string {
  // Steps of irrational size scatter the spots evenly, and the same way each time.
  const spots = Array.from({ length: 90 }, (_, index) => {
    const [across, down] = [(index * 0.7549) % 1, (index * index * 0.5698) % 1];
    const radius = index % 6 === 0 ? 30 : 2 + (index % 7);
    return `<circle cx="${x + across * width}" cy="${y + down * height}" r="${radius}" fill="url(#stain)"/>`;
  });
  return `<radialGradient id="stain"><stop stop-color="${colour}" stop-opacity=".6"/><stop offset="1" stop-color="${colour}" stop-opacity="0"/></radialGradient>
    <path d="M0 0h400v300H0z" fill="${colour}" opacity=".16"/>${spots.join('')}`;
}

const scene = (shapes: string): Drawing => ({
  svg: `<svg viewBox="0 0 400 300">${PAINTS}${shapes}<path d="M0 0h400v300H0z" fill="url(#shade)"/></svg>`,
  width: 1024,
  height: 768,
});

/** Drawn site scenes, by names such as `bath-before` and `bath-after`. */
export const SCENES: Record<string, Drawing> = Object.fromEntries(
  Object.entries(PLACES).flatMap(([name, { shapes, stain }]) => [
    [`${name}-before`, scene(shapes + stains(stain))],
    [`${name}-after`, scene(shapes)],
  ]),
);

/** Every picture that a sample job can name. */
export const DRAWINGS: Record<string, Drawing> = {
  ...SCENES,
  signature: {
    svg: `<svg viewBox="0 0 200 90"><path d="M0 0h200v90H0z" fill="#fff"/>
      <path d="M22 26q3 22 7 42M23 27q30-7 55-6q0 24-7 48M50 25l-1 38M29 46l43-4M30 65l39-3M108 33l6 24M109 33q36-7 64-6q-1 14-7 26M115 55l50-4M140 8q3 36-2 76"
        fill="none" stroke="#111" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/></svg>`,
    width: 600,
    height: 270,
  },
};
