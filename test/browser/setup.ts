export { serveWebBuild as default } from '../../scripts/web-build';
