export interface FontLoader {
  /** Resolves when text can be drawn in `fontFamily`. */
  loadFont(fontFamily: string): Promise<void>;
}

export interface SplashScreen {
  hide(): Promise<void>;
}
