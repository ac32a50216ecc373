export const ENTRY_MESSAGES = {
  'entry.welcome': 'Welcome',
  'entry.tagline': 'Your jobs and work reports, with or without a signal.',
  'entry.privacyPolicy': 'Privacy policy',
  'entry.joinCompany': 'Join company',
  'entry.joinHelp': 'Your manager has the company code.',
  'entry.companyCode': 'Company code',
  'entry.name': 'Your name (optional)',
  'entry.nameHint': 'Shown to your team and on your reports',
  'entry.usernameHint': '4 to 30 letters, digits, dots or underscores',
  'entry.join': 'Join',
  'entry.haveAccount': 'I already have an account',
  'entry.signInHelp': 'See your agenda and send your reports.',
  'entry.forgotPassword': 'Forgot your password?',
  'entry.haveCompanyCode': 'I have a company code',
  'entry.pendingTitle': 'Pending approval',
  'entry.pendingHelp':
    'Your manager must approve this device. The app opens by itself once that is done.',
  'entry.pendingManagerHelp':
    'As a manager, you approve this phone yourself: in the console, under Team and devices. The app then opens by itself.',
  'entry.retiredTitle': 'Phone no longer in use',
  'entry.retiredHelp': 'It is sending the work that it still holds, and then signs out by itself.',
  'entry.suspended': 'Your manager suspended this device.',
  'entry.suspendedManagerHelp':
    'This phone is suspended. As a manager, you can approve it again in the console, under Team and devices.',
  'entry.licenceEnded': 'The licence for this device ended on {date}.',
  'entry.licenceUnpaid': 'This device is approved, but its licence has not been paid yet.',
  'entry.licenceManagerHelp':
    'This phone has no paid licence. As a manager, you pay for it yourself: in the console, under Licences.',
  'entry.openConsole': 'Open the console',
  'entry.noChange': 'No change yet',
  'entry.connectToCheck': 'Connect to check again.',
  'entry.unsentWork': 'Not yet sent: {work}. Your work is safe on this phone.',
  'entry.signedInAs': 'Signed in as {username} · {company}',
  'entry.accountNotNeeded': 'No longer need this account?',
  'entry.signedOut':
    'You were signed out. Unsent work stays on this phone until you sign in again.',
  'entry.signedOutRetired':
    'This phone is no longer in use for your account. All its work has reached the office.',
  'entry.signedOutWithDrafts':
    'This phone is no longer in use for your account. It has sent what it could, but still holds unfinished reports. Ask your manager if you need them.',
  'entry.accountDeleted': 'Your account or your company was deleted.',
  'entry.accountDeletedWithWork':
    'Your account or your company was deleted. Its work on this phone can no longer be sent.',
  'entry.eraseWork': 'Erase this work',
  'entry.eraseTitle': 'Erase this work?',
  'entry.eraseHelp':
    'The drafts, reports and photos of the deleted account are erased from this phone for good.',
  'entry.erase': 'Erase',
  'entry.erased': 'The work was erased.',
  'entry.storageErrorTitle': 'Could not open your data',
  'entry.storageErrorHelp': 'Nothing was deleted. If this happens again, restart the phone.',
} as const;
