import type { Dependencies } from '../context';
import type { Router } from '../http/router';

export function registerAccountRoutes(_router: Router, _dependencies: Dependencies): void {}
