import type { Views } from '@/services/ports/views';
import { DatePicker } from './DatePicker';
import { HtmlPreview } from './HtmlPreview';
import { SignaturePad } from './SignaturePad';
import { Viewfinder } from './Viewfinder';

export const deviceViews: Views = { Viewfinder, SignaturePad, HtmlPreview, DatePicker };
