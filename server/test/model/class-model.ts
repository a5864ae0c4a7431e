// The specification's rules, written without importing the product's.

const NEXT_REQUEST_STATES = {
  Open: ['Acknowledged', 'Provisioned', 'Declined'],
  Acknowledged: ['Provisioned', 'Declined'],
};

function isActive({ state }) {
  return state === 'Open' || state === 'Acknowledged';
}

/** One class. Each action changes the model, or returns the error code with which the server must refuse it. */
export class ClassModel {
  hasEnded = false;
  isCancelled = false;
  isNotTaught = false;
  /** The decision on each plan version and on each evidence submission; null until it is reviewed. */
  planDecisions = [];
  evidenceDecisions = [];
  feedbackKinds = [];
  /** The latest check, or null. */
  availabilityByItem = null;
  /** In order of creation, including those in the state `Withdrawn`. */
  requests = [];

  getPlanStatus() {
    if (this.planDecisions.length === 0) return 'Pending';
    return { approve: 'Approved', query: 'Query' }[this.planDecisions.at(-1)] ?? 'Submitted';
  }

  getResourceCheck() {
    if (this.availabilityByItem === null) return 'NotDone';
    return Object.values(this.availabilityByItem).includes(false) ? 'MissingReported' : 'AllAvailable';
  }

  getEvidenceStatus() {
    if (this.evidenceDecisions.length > 0) {
      return (
        { accept: 'Accepted', request_more: 'MoreRequested' }[this.evidenceDecisions.at(-1)] ?? 'Received'
      );
    }
    return this.hasEnded && this.availabilityByItem && !this.isCancelled && !this.isNotTaught
      ? 'Due'
      : 'NotDue';
  }

  /** Returns what the class adds to each of the administrator's queues. */
  getQueueCounts() {
    return {
      planCount: Number(!this.isCancelled && this.getPlanStatus() === 'Submitted'),
      requestCount: this.requests.filter(isActive).length,
      evidenceCount: Number(!this.isCancelled && this.getEvidenceStatus() === 'Received'),
    };
  }

  findActiveRequest(item) {
    return this.requests.find((request) => request.item === item && isActive(request));
  }

  uploadPlan() {
    if (this.isCancelled) return 'class_cancelled';
    this.planDecisions.push(null);
  }

  reviewPlan({ index, decision }) {
    if (this.planDecisions[index] !== null) return 'already_reviewed';
    if (index < this.planDecisions.length - 1) return 'newer_plan_version';
    if (this.isCancelled) return 'class_cancelled';
    this.planDecisions[index] = decision;
    this.feedbackKinds.push(decision === 'approve' ? 'approval' : 'query');
  }

  replyToQuery() {
    if (this.isCancelled) return 'class_cancelled';
    if (this.getPlanStatus() !== 'Query') return 'no_open_query';
    this.feedbackKinds.push('reply');
  }

  confirmResources({ availabilityByItem }) {
    if (this.isCancelled) return 'class_cancelled';
    for (const [item, isAvailable] of Object.entries(availabilityByItem)) {
      if (isAvailable === this.availabilityByItem?.[item]) continue;
      const request = this.findActiveRequest(item);
      if (!isAvailable && !request) this.requests.push({ item, state: 'Open' });
      if (isAvailable && request?.state === 'Open') request.state = 'Withdrawn';
    }
    this.availabilityByItem = availabilityByItem;
  }

  requestResource({ item }) {
    if (this.isCancelled) return 'class_cancelled';
    if (this.findActiveRequest(item)) return 'conflict';
    this.requests.push({ item, state: 'Open' });
  }

  withdrawRequest({ index }) {
    const request = this.requests[index];
    if (request.state === 'Withdrawn') return 'forbidden';
    if (request.state !== 'Open') return 'invalid_request_transition';
    request.state = 'Withdrawn';
  }

  transitionRequest({ index, state }) {
    const request = this.requests[index];
    if (request.state === 'Withdrawn') return 'forbidden';
    if (!NEXT_REQUEST_STATES[request.state]?.includes(state)) return 'invalid_request_transition';
    request.state = state;
  }

  submitEvidence() {
    if (this.isCancelled) return 'class_cancelled';
    if (this.isNotTaught) return 'class_not_taught';
    if (!this.hasEnded) return 'class_not_ended';
    if (this.availabilityByItem === null) return 'resource_check_required';
    if (!['Due', 'MoreRequested'].includes(this.getEvidenceStatus())) return 'evidence_already_received';
    this.evidenceDecisions.push(null);
  }

  reviewEvidence({ index, decision }) {
    if (this.isCancelled) return 'class_cancelled';
    if (this.evidenceDecisions[index] !== null) return 'already_reviewed';
    this.evidenceDecisions[index] = decision;
    if (decision === 'request_more') this.feedbackKinds.push('evidence_note');
  }

  cancelClass() {
    this.isCancelled = true;
    for (const request of this.requests.filter(isActive)) {
      Object.assign(request, { state: 'Declined', isDeclinedByCancellation: true });
    }
  }

  restoreClass() {
    this.isCancelled = false;
    for (const request of this.requests.filter(({ isDeclinedByCancellation }) => isDeclinedByCancellation)) {
      Object.assign(request, { state: 'Open', isDeclinedByCancellation: false });
    }
  }

  recordNotTaught() {
    if (this.isCancelled) return 'class_cancelled';
    if (this.evidenceDecisions.length > 0) return 'class_has_evidence';
    this.isNotTaught = true;
  }

  undoNotTaught() {
    if (this.isCancelled) return 'class_cancelled';
    this.isNotTaught = false;
  }

  endClass() {
    this.hasEnded = true;
  }

  /** No status waits for the job, so it changes nothing that the API shows. */
  runEndedClassesJob() {}
}
