import { uniqueEmail } from '../../support/company.ts';
import { type AccessRows, ANY_HR, ANY_MEMBER, ITS_HR, type World } from './rows.ts';

const owner = ({ owner: { id } }: World) => ({ params: { personId: id } });
const candidate = async ({ addCandidate }: World) => ({ params: { personId: (await addCandidate()).id } });
const note = (world: World) => ({ ...owner(world), body: { text: 'Call back on Monday.' } });

export const rows: AccessRows = {
  getMyProfile: { statuses: ANY_MEMBER },
  saveMyProfile: { statuses: ANY_MEMBER, input: () => ({ body: { city: 'Santos' } }) },
  submitMyProfile: { statuses: [401, 400, 400, 400, 400] },
  downloadMyData: { statuses: ANY_MEMBER },
  getProfile: { statuses: ITS_HR, input: owner },
  getProfilePdf: { statuses: ITS_HR, input: owner },
  reopenQuestionnaire: {
    statuses: ITS_HR,
    async input(world) {
      await world.owner.api.saveMyProfile({ body: { answers: Array(40).fill(3) } });
      await world.owner.api.submitMyProfile({});
      return owner(world);
    },
  },

  listCandidates: { statuses: ANY_HR },
  listPositions: { statuses: ANY_HR },
  inviteCandidates: {
    statuses: ANY_HR,
    input: () => ({ body: { position: 'Baker', addresses: uniqueEmail() } }),
  },
  resendCandidateInvitation: { statuses: ITS_HR, input: candidate },
  revokeCandidateInvitation: { statuses: ITS_HR, input: candidate },
  eraseCandidate: { statuses: ITS_HR, input: candidate },

  listProfileNotes: { statuses: ITS_HR, input: owner },
  addProfileNote: { statuses: ITS_HR, input: note },
  deleteProfileNote: {
    statuses: ITS_HR,
    async input(world) {
      const { id } = await world.hr.api.addProfileNote(note(world));
      return { params: { personId: world.owner.id, id } };
    },
  },
};
