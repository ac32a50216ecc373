import type { Dependencies } from '../context';
import type { Router } from '../http/router';

export function registerHoursRoutes(_router: Router, _dependencies: Dependencies): void {}
