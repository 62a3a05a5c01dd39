import { singleTab } from './singleTab';

export const tabs = singleTab();
