interface Window {
  API_PORT: number;
  FaceDetection: typeof import('@mediapipe/face_detection').FaceDetection;
  initSqlJs: import('sql.js').InitSqlJsStatic;
  /** For browser tests and the developer console. */
  aglowPreview: {
    device: import('../../src/device/types').DeviceAdapters;
    fakeApi: import('../fakeApi').FakeApi | null;
    openSession(session: import('../../src/types/api').Session): Promise<void>;
  };
}
