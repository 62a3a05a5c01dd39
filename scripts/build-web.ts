/** Exports the web app into dist/web, to be served under /app/. */
import { expo } from './expo';

expo(['export', '--platform', 'web', '--output-dir', 'dist/web'], { WEB_BASE_URL: '/app' });
