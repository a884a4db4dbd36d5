import { PRINTER_PORT } from '../addresses';
import { startDevPrinter } from './start';

startDevPrinter(PRINTER_PORT).then(
  ({ url, close }) => {
    console.log(`Dev printer on ${url}`);
    process.once('SIGTERM', close);
  },
  (error: Error) => {
    console.error(`The dev printer did not start, so no PDF can be made: ${error.message}`);
    process.exitCode = 1;
  },
);
