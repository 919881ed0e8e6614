import type { Invitation, Volunteer } from '../api';
import { serverApi } from '../store';

export const teamApi = serverApi.enhanceEndpoints({ addTagTypes: ['Volunteer'] }).injectEndpoints({
  endpoints: build => ({
    listVolunteers: build.query<{ volunteers: Volunteer[] }, string>({
      query: roomId => ({ url: `/rooms/${roomId}/volunteers` }),
      providesTags: ['Volunteer'],
    }),
    createInvitation: build.mutation<Invitation, string>({
      query: roomId => ({ method: 'POST', url: `/rooms/${roomId}/invitations` }),
    }),
    removeVolunteer: build.mutation<void, string>({
      query: volunteerId => ({ method: 'DELETE', url: `/volunteers/${volunteerId}` }),
      invalidatesTags: ['Volunteer'],
    }),
  }),
});
