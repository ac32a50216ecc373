import type { Dependencies } from '../context';
import type { Router } from '../http/router';

export function registerDashboardRoutes(_router: Router, _dependencies: Dependencies): void {}
