export interface PictureLook {
  /** Left out for a picture inside a control that has a name of its own. */
  label?: string;
  fit?: 'cover' | 'contain';
}

/** A picture on this device, filling its parent. */
export interface PictureProps extends PictureLook {
  uri: string;
  onError?: () => void;
}
