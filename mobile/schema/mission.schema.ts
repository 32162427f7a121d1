import { createMissionSchema } from '@eloba/contract/missions';
import { COORDINATE_TEXT_FIELDS } from './coordinates.schema';

export const missionFormSchema = createMissionSchema.extend(COORDINATE_TEXT_FIELDS);
