/** Everything through which the app reaches the device. An entry point hands in an implementation. */
export type Services = {
  storage: KeyValueStorage;
  entitlement: Entitlement;
  files: FileService;
  deviceLocales: DeviceLocale[];
  /** Renders `html` to a PDF in a temporary location and returns its URI. */
  printToFile: (html: string, page: PageFormat) => Promise<string>;
  /** Opens the share sheet. Resolves alike whether the user shares or cancels. */
  shareFile: (uri: string, fileType: FileType, anchor: ShareAnchor) => Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  copyText: (text: string) => Promise<unknown>;
  playHapticTick: () => void;
};

export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
};

type PurchaseResult = { isUnlocked: true } | { isUnlocked: false; reason: string };

/** Both calls reject when the app store is unreachable. */
export type Entitlement = {
  isUnlocked: () => Promise<boolean>;
  purchase: () => Promise<PurchaseResult>;
};

/** A report's file. Its URI is never stored, because an iOS update changes it. */
export type ReportFile = { id: string; fileName: string };

export type FileService = {
  /** Moves the file at `temporaryUri` to permanent storage. */
  storeReport: (temporaryUri: string, report: ReportFile) => Promise<void>;
  /** Null if the file is missing. */
  findReportUri: (report: ReportFile) => string | null;
  deleteReport: (report: ReportFile) => void;
  /** Writes UTF-8 `content` to the cache and returns its URI. */
  writeTemporaryFile: (fileName: string, content: string) => string;
};

export type FileType = 'pdf' | 'csv' | 'json';

export type PickedFile = { byteCount: number; readText: () => Promise<string> };

/** In points. */
export type PageFormat = { name: 'A4' | 'letter'; width: number; height: number; margin: number };

/** The window position that the share popover points at on an iPad. */
export type ShareAnchor = { x: number; y: number };

export type DeviceLocale = {
  languageCode: string | null;
  regionCode: string | null;
  measurementSystem: 'metric' | 'us' | 'uk' | null;
};
