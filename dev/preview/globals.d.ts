interface Window {
  API_PORT: number;
  FaceDetection: typeof import('@mediapipe/face_detection').FaceDetection;
  FaceMesh: typeof import('@mediapipe/face_mesh').FaceMesh;
  initSqlJs: import('sql.js').InitSqlJsStatic;
  /** For browser tests and the developer console. */
  aglowPreview: {
    device: import('../../src/device/types').DeviceAdapters;
    fakeApi: import('../fakeApi').FakeApi | null;
    createMirrorReading: typeof import('./mirror/mirrorReading').createMirrorReading;
    drawPortrait: typeof import('./mirror/drawPortrait').drawPortrait;
    openSession(session: import('../../src/types/api').Session): Promise<void>;
  };
}
