import path from 'node:path';

import { bundleConnector } from './bundle';

console.log(bundleConnector(path.join(__dirname, 'dist'), process.env.CHUKTA_SERVER_URL ?? ''));
