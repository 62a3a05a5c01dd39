/** Answers each tile that it is sent with its PNG, in order. */
import path from 'node:path';
import { parentPort } from 'node:worker_threads';
import { BASEMAP_FILE, loadBasemap } from './basemap';
import { drawTile, type ThemedTile } from './draw';
import { packageRoot } from '@/backend/core/paths';

const basemap = loadBasemap(path.join(packageRoot, BASEMAP_FILE));

parentPort!.on('message', (tile: ThemedTile) => parentPort!.postMessage(drawTile(basemap, tile)));
