// Tests start the built command, and its workers run from the build too.
export { buildServer as setup } from '../build/server';
