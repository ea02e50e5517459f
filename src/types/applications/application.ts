import * as z from 'zod/mini';
import { limits } from '#shared/limits';
import {
  blankable,
  Day,
  DistrictCode,
  Id,
  MobilePhone,
  Name,
  optionalText,
  PhotoUrl,
  requiredText,
  SeenVersion,
  setOf,
  Time,
} from '../core/fields';
import { Kits } from '../nurses/nurse';
import { ServiceType } from '../sessions/service';

export const applicationStatuses = [
  'submitted',
  'interview_scheduled',
  'interviewed',
  'trained',
  'contracted',
  'rejected',
] as const;
export const ApplicationStatus = z.enum(applicationStatuses);
export type ApplicationStatus = z.infer<typeof ApplicationStatus>;

export const qualifications = ['nursing_degree', 'midwifery', 'related'] as const;
export const Qualification = z.enum(qualifications);
export type Qualification = z.infer<typeof Qualification>;

export const interviewModes = ['office', 'video'] as const;
export const InterviewMode = z.enum(interviewModes);
export type InterviewMode = z.infer<typeof InterviewMode>;

export const Application = z.object({
  id: Id,
  userId: Id,
  fullName: z.string(),
  dob: Day,
  phone: z.string(),
  district: z.string(),
  qualification: Qualification,
  degreeImageUrl: z.nullable(z.string()),
  experienceYears: z.number(),
  skills: z.array(ServiceType),
  statement: z.string(),
  honestyConfirmed: z.boolean(),
  status: ApplicationStatus,
  interviewMode: z.nullable(InterviewMode),
  interviewAt: z.nullable(Time),
  /** The office's address, or the video call's link. */
  interviewLocation: z.nullable(z.string()),
  trainingAt: z.nullable(Time),
  trainingLocation: z.nullable(z.string()),
  rejectReason: z.nullable(z.string()),
  version: z.int(),
  createdAt: Time,
  updatedAt: Time,
});
export type Application = z.infer<typeof Application>;

/** For the office: with the same person's other applications, newest first. */
export const ApplicationFile = z.extend(Application, {
  others: z.array(
    z.pick(Application, { id: true, status: true, rejectReason: true, createdAt: true }),
  ),
});
export type ApplicationFile = z.infer<typeof ApplicationFile>;

const Statement = blankable(limits.statementLength);

/** The age rule needs today's date, so it is in `lib/applications`. */
const answers = {
  fullName: Name,
  dob: Day,
  phone: MobilePhone,
  district: DistrictCode,
  qualification: Qualification,
  degreeImageUrl: PhotoUrl,
  experienceYears: z.number().check(z.minimum(1, 'experience'), z.maximum(70, 'out_of_range')),
  skills: setOf(ServiceType).check(z.minLength(1)),
  statement: Statement,
  honestyConfirmed: z.literal(true, 'honesty'),
};

export const NewApplication = z.object({ ...answers, statement: z._default(Statement, '') });
export type NewApplication = z.infer<typeof NewApplication>;

export const ApplicationChanges = z.partial(z.object({ ...answers, version: SeenVersion }));

export const InterviewTransition = z
  .object({
    status: z.literal('interview_scheduled'),
    interviewMode: InterviewMode,
    interviewAt: Time,
    interviewLocation: z._default(optionalText(limits.lineLength), null),
    version: SeenVersion,
  })
  .check(
    // A video call's link can follow later, but nobody can come to an office without its address.
    z.refine((interview) => interview.interviewMode === 'video' || interview.interviewLocation, {
      path: ['interviewLocation'],
      error: 'required',
    }),
  );

/** With a time and a place it also sets the training, or moves it. */
export const InterviewedTransition = z
  .object({
    status: z.literal('interviewed'),
    trainingAt: z.optional(Time),
    trainingLocation: z.optional(optionalText(limits.lineLength)),
    version: SeenVersion,
  })
  .check(
    z.refine(({ trainingAt, trainingLocation }) => !trainingAt || trainingLocation, {
      path: ['trainingLocation'],
      error: 'required',
    }),
  );

export const ContractTransition = z.object({
  status: z.literal('contracted'),
  contractDate: Day,
  kits: Kits,
  version: SeenVersion,
});

export const RejectTransition = z.object({
  status: z.literal('rejected'),
  rejectReason: requiredText(limits.statementLength),
  version: SeenVersion,
});

export const Transition = z.discriminatedUnion('status', [
  InterviewTransition,
  InterviewedTransition,
  z.object({ status: z.enum(['submitted', 'trained']), version: SeenVersion }),
  ContractTransition,
  RejectTransition,
]);
export type Transition = z.infer<typeof Transition>;

export const ApplicationCounts = z.record(ApplicationStatus, z.int());
export type ApplicationCounts = z.infer<typeof ApplicationCounts>;
