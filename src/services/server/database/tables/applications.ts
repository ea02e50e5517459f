import type { Generated, Selectable } from 'kysely';
import type {
  ApplicationStatus,
  InterviewMode,
  Qualification,
} from '#types/applications/application';
import type { ServiceType } from '#types/sessions/service';
import type { Json, Moment } from '../columns';

export interface ApplicationTables {
  applications: {
    id: string;
    userId: string;
    fullName: string;
    dob: string;
    phone: string;
    district: string;
    qualification: Qualification;
    degreePhotoId: string | null;
    experienceYears: number;
    skills: Json<ServiceType[]>;
    statement: string;
    status: ApplicationStatus;
    interviewMode: InterviewMode | null;
    interviewAt: Moment | null;
    interviewLocation: string | null;
    trainingAt: Moment | null;
    trainingLocation: string | null;
    rejectReason: string | null;
    contractedAt: Moment | null;
    searchText: string;
    version: Generated<number>;
    createdAt: Moment;
    updatedAt: Moment;
  };
}

export type ApplicationRow = Selectable<ApplicationTables['applications']>;
