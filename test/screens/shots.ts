import type { MessageKey } from '@/locales';
import type { Switches } from '../../dev/browser/switches';

interface Shot {
  /** `:signed`, `:inspection` and `:bare` stand for a sample job's route, and `:photo` for a photo's id. */
  path: string;
  switches?: Partial<Switches>;
  /** Buttons to press, by their messages. */
  press?: MessageKey[];
}

const offline = { airplaneMode: true };

const EVERY_SCREEN: Record<string, Shot> = {
  jobs: { path: '/' },
  issues: { path: '/issues' },
  clients: { path: '/clients' },
  settings: { path: '/settings' },
  'new-job': { path: '/job/new' },
  job: { path: ':signed' },
  'edit-job': { path: ':inspection/edit' },
  camera: { path: ':inspection/camera' },
  photo: { path: ':signed/photo/:photo' },
  sections: { path: ':inspection/sections' },
  'save-template': { path: ':inspection/template' },
  markup: { path: ':signed/markup/:photo' },
  'select-photos': { path: ':signed/photos' },
  captions: { path: ':signed/captions' },
  checks: { path: ':inspection/checks' },
  signature: { path: ':inspection/signature' },
  preview: { path: ':signed/preview' },
  link: { path: ':signed/link' },
  polish: { path: ':signed/polish' },
  monthly: { path: '/monthly' },
  store: { path: '/store' },
  backup: { path: '/backup' },
  storage: { path: '/storage' },
  about: { path: '/about' },
};

const only = (...names: string[]) => Object.fromEntries(names.map((name) => [name, EVERY_SCREEN[name]!]));

const under = (switches: Partial<Switches>, shots = EVERY_SCREEN) =>
  Object.fromEntries(Object.entries(shots).map(([name, shot]) => [name, { ...shot, switches }]));

/** By state, then by screen. `empty` is a fresh install, `free` has the sample jobs, and the rest add Pro and credits. */
export const SHOTS: Record<string, Record<string, Shot>> = {
  empty: only('jobs', 'issues', 'clients', 'settings', 'monthly', 'store', 'backup', 'storage'),
  free: {
    ...only('job', 'preview', 'settings'),
    pro: { path: '/store?first=pro' },
    'bare-job': { path: ':bare' },
    'bare-checks': { path: ':bare/checks' },
    'bare-captions': { path: ':bare/captions' },
    'bare-polish': { path: ':bare/polish' },
    'bare-preview': { path: ':bare/preview' },
  },
  filled: { ...EVERY_SCREEN, 'inspection-job': { path: ':inspection' } },
  opened: {
    'job-menu': { path: ':signed', press: ['jobs.detail.menu'] },
    'delete-job': { path: ':signed', press: ['jobs.detail.menu', 'jobs.delete.action'] },
    phrases: { path: ':bare', press: ['templates.phrases.title'] },
    issue: { path: ':signed', press: ['issues.add'] },
    'quick-shot': { path: ':inspection', press: ['issues.add', 'photos.chooser.take'] },
    'signed-warning': { path: ':signed/camera' },
    'camera-matching': { path: ':signed/camera', press: ['signature.guard.confirm'] },
    'photo-to-match': {
      path: ':signed/camera',
      press: ['signature.guard.confirm', 'camera.matching.tapToChoose'],
    },
    areas: { path: ':bare/camera', press: ['photos.area'] },
    check: { path: ':inspection/checks', press: ['checks.add'] },
    'arrange-checks': { path: ':inspection/checks', press: ['checks.arrange'] },
    client: { path: '/clients', press: ['clients.add'] },
    exports: { path: ':signed/preview', press: ['preview.exports.title'] },
    'file-size': { path: ':signed/preview', press: ['preview.sizes.standard'] },
    libraries: { path: '/about', press: ['about.licences.libraries'] },
    polish: { path: ':signed/polish', press: ['polish.start'] },
    monthly: { path: '/monthly', press: ['monthly.create'] },
    link: { path: ':signed/link', press: ['links.create'] },
    undo: { path: ':inspection/checks', press: ['checks.markRest'] },
  },
  loading: under({ readDelayMs: 600_000, serverDelayMs: 600_000 }),
  error: under({ failing: 'reads' }),
  trouble: {
    'camera-denied': { path: ':bare/camera', switches: { camera: 'denied' } },
    'quick-shot-denied': {
      path: ':bare',
      switches: { camera: 'denied' },
      press: ['issues.add', 'photos.chooser.take'],
    },
    'camera-broken': { path: ':bare/camera', switches: { camera: 'unavailable' } },
    'camera-low-space': { path: ':bare/camera', switches: { freeBytes: 150e6 } },
    'camera-disk-full': { path: ':bare/camera', switches: { failing: 'disk' }, press: ['camera.shutter'] },
    'location-denied': { path: '/job/new', switches: { location: 'denied' } },
    'signature-blank': { path: ':inspection/signature', press: ['common.save'] },
    'client-blank': { path: '/clients', press: ['clients.add', 'common.save'] },
    preview: { path: ':signed/preview', switches: { failing: 'printer' } },
    link: { path: ':bare/link', switches: { failing: 'uploads' }, press: ['links.create'] },
    polish: { path: ':signed/polish', switches: { failing: 'polish' }, press: ['polish.start'] },
    'job-gone': { path: '/job/gone' },
    'no-such-screen': { path: '/nowhere' },
  },
  // The camera gives a file that is no picture, and the first line shoots it.
  held: {
    camera: { path: ':inspection/camera', press: ['camera.shutter'] },
    job: { path: ':inspection' },
    ...only('storage', 'backup'),
    shots: { path: ':inspection', press: ['storage.held.review'] },
  },
  offline: {
    ...under(offline, only('jobs', 'job', 'link', 'store', 'settings')),
    polish: { path: ':signed/polish', switches: offline, press: ['polish.start'] },
    'new-job': { path: '/job/new', switches: offline, press: ['jobs.location.use'] },
  },
};
