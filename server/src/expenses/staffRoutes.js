export function registerStaffExpenseRoutes() {}
