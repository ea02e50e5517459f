import {
  changePassword,
  getMe,
  redeemCode,
  register,
  setLanguage,
  signIn,
  signOut,
} from './accounts/sign-in';
import {
  changeSignInNumber,
  findAccount,
  getAccount,
  issueSignInCode,
  releaseSignInNumber,
  signOutDevices,
} from './accounts/sign-in-help';
import {
  addCoordinator,
  listCoordinators,
  removeCoordinator,
  updateCoordinator,
} from './accounts/staff';
import { getAgenda } from './agenda/agenda';
import { getMyApplication, submitApplication, updateMyApplication } from './applications/apply';
import { countApplications, getApplication, listApplications } from './applications/review';
import { moveApplication } from './applications/transitions';
import { listAttention } from './attention/list';
import { getBackupStatus } from './backup/status';
import { getCustomerAccount, previewAccount } from './billing/account';
import { getBalanceTotals, listBalances } from './billing/balances';
import { addHandIn, getNurseCash, listCashHolders, voidHandIn } from './billing/cash-in-hand';
import { askToCollect, receiveCash, withdrawCollection } from './billing/collection';
import { addPayment, adjustCharge, voidPayment } from './billing/payments';
import { setPackagePrice } from './billing/pricing';
import { getBillingSettings, setBankAccount, setPrices } from './billing/settings';
import { applyChange } from './booking/apply';
import { addBlock, listBlocks, removeBlock } from './booking/blocks';
import { claimOffer } from './booking/claim';
import { assignCustomer, cancelCustomer, setMainNurse } from './booking/customers';
import { keepSessions } from './booking/misfits';
import { updateNurse, updateProfile } from './booking/nurses';
import { previewChange } from './booking/preview';
import { addSessions, assignSession, cancelSession, moveSession } from './booking/sessions';
import { bookUrgentCall } from './booking/urgent';
import { getCalendarSummary, listCalendarLanes, listCalendarVisits } from './calendar/read';
import { acknowledgeAlert } from './care/acknowledge';
import { listAlerts } from './care/alerts';
import { correctReport } from './care/correct';
import { updateCustomer } from './care/edit-customer';
import { addObservation } from './care/observations';
import { recordSession } from './care/proxy';
import { reopenSession } from './care/reopen';
import { attachSessionPhoto, completeSession, missSession, startSession } from './care/taps';
import { getCompany, updateCompany } from './company/company';
import { getHealth } from './company/health';
import { setUpCompany } from './company/set-up';
import type { UseCases } from './core/use-case';
import { listCustomerHistory } from './customers/history';
import { getCustomer, listCustomers } from './customers/read';
import { createCustomer } from './customers/write';
import { getEnquiry, listEnquiries } from './enquiries/read';
import {
  addEnquiry,
  closeEnquiry,
  convertEnquiry,
  reopenEnquiry,
  updateEnquiry,
} from './enquiries/write';
import { listExports } from './exports/history';
import { exportRecords } from './exports/records';
import { getTakings } from './exports/takings';
import { locateTap } from './door/locate';
import { decidePin, saveDoor } from './door/pins';
import { confirmSession, listDoubtful } from './doubts/review';
import { acceptHeldReport, declineHeldReport } from './held-reports/decide';
import { attachHeldPhoto, holdReport } from './held-reports/hold';
import { getHeldReport } from './held-reports/read';
import { getHolidays, setHoliday } from './holidays/holidays';
import { getBadRows } from './imports/bad-rows';
import { getImportTemplate } from './imports/template';
import { continueImport, importCustomers, importNurses, listImportRows } from './imports/upload';
import {
  addClosure,
  getClosure,
  keepClosureVisits,
  listClosureFamilies,
  listClosures,
  removeClosure,
  updateClosure,
} from './leave/closures';
import { addLeave, listLeave, removeLeave } from './leave/leave';
import { deactivateNurse, reactivateNurse } from './nurses/activity';
import {
  acceptSkills,
  addNurse,
  getNurse,
  getProfile,
  listNamesakes,
  listNurses,
} from './nurses/roster';
import { listOffers } from './offers/read';
import { publishOffer, withdrawOffer } from './offers/write';
import {
  addCustomerLogEntry,
  addNurseLogEntry,
  changeFollowUp,
  listCustomerLog,
  listNurseLog,
  removeLogEntry,
} from './office-log/log';
import { countOutreach, getOutreach, listOutreach } from './outreach/read';
import { declineRenewal, markTold, recordBirth } from './outreach/write';
import {
  addNamedPackage,
  listNamedPackages,
  removeNamedPackage,
  updateNamedPackage,
} from './packages/named-packages';
import { listPackages } from './packages/read';
import {
  addPayAdjustment,
  getWastedTrip,
  grantWastedTrip,
  listPayAdjustments,
  voidPayAdjustment,
} from './pay/adjustments';
import {
  decideBankAccount,
  getMyBankAccount,
  getNurseBankAccount,
  setMyBankAccount,
  setNurseBankAccount,
} from './pay/bank-accounts';
import { getMargin } from './pay/margin';
import { closePayMonth, getPayMonth, getTransferSheet, markPayslipsPaid } from './pay/months';
import { getMyPayslip, getPayslip, listPayslips } from './pay/payslips';
import {
  addPayRate,
  getMyPayTerms,
  listPayRates,
  previewPayRate,
  removePayRate,
} from './pay/rates';
import { getUnsettled } from './pay/unsettled';
import { getPhoto, uploadPhoto } from './photos/photos';
import { acceptPlan } from './planner/accept';
import { listArrivals } from './planner/arrivals';
import { proposeCover, proposeFill, refreshPlanRows } from './planner/propose';
import { suggestNurses } from './planner/suggest';
import {
  deleteAccount,
  dismissDeletionRequest,
  eraseNurse,
  getDeletionRequest,
} from './privacy/erase-account';
import { eraseFamily } from './privacy/erase-customer';
import { eraseEnquiry } from './privacy/erase-enquiries';
import { exportFamily } from './privacy/export-customer';
import { mergeCustomers } from './privacy/merge-customers';
import { getPushSettings, setPushToken } from './push/devices';
import { listRequests } from './requests/read';
import { markIssueRead } from './requests/reported-issues';
import { answerRequest, askOffice, withdrawRequest } from './requests/write';
import { waiveMakeUp } from './sessions/make-ups';
import { getSession, listHandover, listSessions } from './sessions/read';
import { checkPayer, decideTransfer } from './statements/decide';
import { getSampleStatement } from './statements/sample';
import { importStatement } from './statements/upload';
import { getMyMonth, getNurseMonth, getWorkReport } from './work/read';

/** One for each operation of the contract: a missing one fails to compile. */
export const useCases: UseCases = {
  // accounts
  findAccount,
  getAccount,
  issueSignInCode,
  signOutDevices,
  changeSignInNumber,
  releaseSignInNumber,
  register,
  signIn,
  redeemCode,
  signOut,
  changePassword,
  getMe,
  setLanguage,
  listCoordinators,
  addCoordinator,
  updateCoordinator,
  removeCoordinator,

  // agenda
  getAgenda,

  // applications
  getMyApplication,
  submitApplication,
  updateMyApplication,
  listApplications,
  countApplications,
  getApplication,
  moveApplication,

  // attention
  listAttention,

  // backup
  getBackupStatus,

  // billing
  getCustomerAccount,
  previewAccount,
  getBalanceTotals,
  listBalances,
  addHandIn,
  getNurseCash,
  listCashHolders,
  voidHandIn,
  askToCollect,
  receiveCash,
  withdrawCollection,
  addPayment,
  adjustCharge,
  voidPayment,
  setPackagePrice,
  getBillingSettings,
  setBankAccount,
  setPrices,

  // booking
  bookUrgentCall,
  applyChange,
  claimOffer,
  updateCustomer,
  assignCustomer,
  setMainNurse,
  addBlock,
  listBlocks,
  removeBlock,
  cancelCustomer,
  previewChange,
  addSessions,
  assignSession,
  moveSession,
  cancelSession,
  keepSessions,
  updateProfile,
  updateNurse,

  // calendar
  getCalendarSummary,
  listCalendarVisits,
  listCalendarLanes,

  // care
  acknowledgeAlert,
  listAlerts,
  correctReport,
  recordSession,
  reopenSession,
  startSession,
  addObservation,
  completeSession,
  missSession,
  attachSessionPhoto,

  // company
  getHealth,
  getCompany,
  updateCompany,
  setUpCompany,

  // customers
  listCustomerHistory,
  getCustomer,
  listCustomers,
  createCustomer,

  // door
  locateTap,
  saveDoor,
  decidePin,

  // doubts
  listDoubtful,
  confirmSession,

  // enquiries
  addEnquiry,
  listEnquiries,
  getEnquiry,
  updateEnquiry,
  closeEnquiry,
  reopenEnquiry,
  convertEnquiry,

  // exports
  getTakings,
  listExports,
  exportRecords,

  // held-reports
  acceptHeldReport,
  declineHeldReport,
  holdReport,
  attachHeldPhoto,
  getHeldReport,

  // holidays
  getHolidays,
  setHoliday,

  // imports
  getBadRows,
  getImportTemplate,
  importCustomers,
  importNurses,
  continueImport,
  listImportRows,

  // leave
  getClosure,
  listClosures,
  addClosure,
  updateClosure,
  removeClosure,
  listClosureFamilies,
  keepClosureVisits,
  listLeave,
  addLeave,
  removeLeave,

  // nurses
  deactivateNurse,
  reactivateNurse,
  getProfile,
  addNurse,
  listNamesakes,
  acceptSkills,
  listNurses,
  getNurse,

  // offers
  listOffers,
  publishOffer,
  withdrawOffer,

  // office-log
  listCustomerLog,
  addCustomerLogEntry,
  listNurseLog,
  addNurseLogEntry,
  changeFollowUp,
  removeLogEntry,

  // outreach
  countOutreach,
  listOutreach,
  getOutreach,
  markTold,
  declineRenewal,
  recordBirth,

  // packages
  listNamedPackages,
  addNamedPackage,
  updateNamedPackage,
  removeNamedPackage,
  listPackages,

  // pay
  addPayAdjustment,
  getWastedTrip,
  grantWastedTrip,
  listPayAdjustments,
  voidPayAdjustment,
  decideBankAccount,
  getMyBankAccount,
  getNurseBankAccount,
  setMyBankAccount,
  setNurseBankAccount,
  getMargin,
  closePayMonth,
  getPayMonth,
  getTransferSheet,
  markPayslipsPaid,
  getMyPayslip,
  getPayslip,
  listPayslips,
  addPayRate,
  getMyPayTerms,
  listPayRates,
  previewPayRate,
  removePayRate,
  getUnsettled,

  // photos
  uploadPhoto,
  getPhoto,

  // planner
  listArrivals,
  acceptPlan,
  proposeFill,
  proposeCover,
  refreshPlanRows,
  suggestNurses,

  // privacy
  eraseEnquiry,
  deleteAccount,
  getDeletionRequest,
  dismissDeletionRequest,
  eraseNurse,
  eraseFamily,
  exportFamily,
  mergeCustomers,

  // push
  getPushSettings,
  setPushToken,

  // requests
  askOffice,
  listRequests,
  answerRequest,
  withdrawRequest,
  markIssueRead,

  // sessions
  waiveMakeUp,
  getSession,
  listSessions,
  listHandover,

  // statements
  importStatement,
  decideTransfer,
  checkPayer,
  getSampleStatement,

  // work
  getWorkReport,
  getNurseMonth,
  getMyMonth,
};
