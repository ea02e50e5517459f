import * as z from 'zod/mini';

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
