export { buildTestServer as default } from '../testServer';
