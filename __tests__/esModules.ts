// Jest cannot load these ES modules, so Node itself loads the real ones. Import this first.
const mockByNode = name =>
  process.getBuiltinModule('module').createRequire(__filename)(name);

jest.mock('fontkit', () => mockByNode('fontkit'));
jest.mock('pdfkit', () => mockByNode('pdfkit'));
jest.mock('unpdf', () => mockByNode('unpdf'));
