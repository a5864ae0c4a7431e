import { DomainError } from '@lesson-tracker/domain/errors';

import { uploadPhotoFixture } from '../support/evidence-fixture';
import { submitPlanFixture } from '../support/plan-fixture';

const text = 'Add objectives';

/** Performs the actions of `ClassModel` on one class through the API. */
export function createClassDriver(server, { admin, teacher }, classSession) {
  const params = { id: classSession.id };
  // Each list is in order of creation, like those of the model.
  const ids = { planVersions: [], requests: [], evidenceSubmissions: [] };
  let photoUploadId;

  const actions = {
    uploadPlan: () => submitPlanFixture(teacher, [classSession]),
    reviewPlan: ({ index, decision }) =>
      admin.api.reviewPlans({ body: { planVersionIds: [ids.planVersions[index]], decision, text } }),
    replyToQuery: () => teacher.api.replyToQuery({ params, body: { text } }),
    confirmResources({ availabilityByItem }) {
      const items = Object.entries(availabilityByItem).map(([name, available]) => ({ name, available }));
      return teacher.api.confirmResources({ params, body: { items } });
    },
    requestResource: ({ item }) => teacher.api.createResourceRequest({ params, body: { item } }),
    withdrawRequest: ({ index }) =>
      teacher.api.withdrawResourceRequest({ params: { id: ids.requests[index] } }),
    transitionRequest: ({ index, state }) =>
      admin.api.transitionResourceRequest({
        params: { id: ids.requests[index] },
        body: { state, declineReason: text },
      }),
    async submitEvidence() {
      // A refused submission must leave its upload usable for the next one.
      photoUploadId ??= await uploadPhotoFixture(teacher, classSession);
      await teacher.api.submitEvidence({ params, body: { photos: [{ uploadId: photoUploadId }] } });
      photoUploadId = undefined;
    },
    reviewEvidence: ({ index, decision }) =>
      admin.api.reviewEvidence({
        body: { evidenceSubmissionIds: [ids.evidenceSubmissions[index]], decision, note: text },
      }),
    cancelClass: () => admin.api.cancelClass({ params }),
    restoreClass: () => admin.api.restoreClass({ params }),
    recordNotTaught: () => teacher.api.recordNotTaught({ params, body: { reason: text } }),
    undoNotTaught: () => teacher.api.undoNotTaught({ params }),
    endClass: () => server.clock.setTime(classSession.endAt),
    runEndedClassesJob: () => server.runJob('process_ended_classes'),
  };

  return {
    ids,

    /** Returns the error code of a refused action. */
    async runAction(action) {
      try {
        return (await actions[action.name](action))?.failures?.[0]?.code;
      } catch (error) {
        if (error instanceof DomainError) return error.code;
        throw error;
      }
    },

    /** Returns the class's detail, and adds the ids of its new records to `ids`. */
    async loadClass() {
      const detail = await teacher.api.getClass({ params });
      // One check creates its requests in the order of its items, which is alphabetical.
      const requests = detail.resourceRequests.toSorted((first, second) =>
        first.item.localeCompare(second.item),
      );
      ids.requests = [...new Set([...ids.requests, ...requests.map(({ id }) => id)])];
      ids.planVersions = detail.planVersions.map(({ id }) => id);
      ids.evidenceSubmissions = detail.evidencePhotos.map((photo) => photo.evidenceSubmissionId);
      return detail;
    },
  };
}
