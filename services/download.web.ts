import { api } from './api';
import type { Download } from './download.types';
import { cannotConnect, servedType } from './downloadReply';
import { saveAs } from './saveAs.web';

export const fetchFile: Download['fetchFile'] = async (path) => {
  const blob = await api.authorized(async (token) => {
    const response = await fetch(api.url(path), { headers: { authorization: `Bearer ${token}` } }).catch(cannotConnect);
    await servedType(response.status, response.headers.get('content-type'), () => response.text());
    return response.blob().catch(cannotConnect);
  });
  return URL.createObjectURL(blob);
};

export const releaseFile: Download['releaseFile'] = (uri) => URL.revokeObjectURL(uri);

export const saveFile: Download['saveFile'] = async (path, name) => saveAs(await fetchFile(path), name);

export const openFile: Download['openFile'] = async (path, name) => {
  // The tab opens first, because a browser allows that only straight after a tap. Phone browsers may show no PDF.
  const tab = navigator.pdfViewerEnabled ? window.open() : null;
  if (!tab) return saveFile(path, name);
  try {
    tab.location.replace(await fetchFile(path));
  } catch (error) {
    tab.close();
    throw error;
  }
};
