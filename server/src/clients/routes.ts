import type { Dependencies } from '../context';
import type { Router } from '../http/router';

export function registerClientRoutes(_router: Router, _dependencies: Dependencies): void {}
