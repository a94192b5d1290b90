/** The event with which the screenshots command restyles the preview without a reload. */
export const PREVIEW_DISPLAY_EVENT = 'tendril:preview-display';

export interface PreviewDisplay {
  appearance: 'system' | 'dark';
  /** Stands in for the phone's font scale, which a browser lacks. */
  fontScale: number;
}

declare global {
  interface WindowEventMap {
    [PREVIEW_DISPLAY_EVENT]: CustomEvent<PreviewDisplay>;
  }
}
