import type { Dependencies } from '../context';
import type { Router } from '../http/router';

export function registerHubRoutes(_router: Router, _dependencies: Dependencies): void {}
