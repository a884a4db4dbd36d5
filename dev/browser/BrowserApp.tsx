import { Root } from '@/Root';
import { use, useEffect } from 'react';
import { DevPanel } from '../panel/DevPanel';
import { createControls } from './controls';
import { prepareInstall } from './install';
import { createBrowserServices } from './services';
import { switches } from './switches';
import { DatePicker } from './views/DatePicker';
import { HtmlPreview } from './views/HtmlPreview';
import { SignaturePad } from './views/SignaturePad';
import { Viewfinder } from './views/Viewfinder';

const services = createBrowserServices();
const views = { Viewfinder, SignaturePad, HtmlPreview, DatePicker };
const controls = createControls(services);
const installed = prepareInstall(services);

export default function BrowserApp() {
  use(installed);
  useEffect(() => {
    window.tsuzuri = controls;
  }, []);
  return (
    <>
      <Root services={services} views={views} />
      {switches().showPanel && <DevPanel controls={controls} />}
    </>
  );
}
