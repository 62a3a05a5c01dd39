/** The entry of Android's map page. scripts/webview-pages.js bundles it. */
import { listenToApp, tellApp } from '@/utils/pageBridge';
import { openMap } from './openMap';
import './page.css';

listenToApp(openMap(document.body.appendChild(document.createElement('div')), tellApp).obey);
