rules_version = '2';

// Whatever is not allowed below is denied. docs/data.md has the same in a table.
service cloud.firestore {
  match /databases/{database}/documents {
    function at(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }
    function me() {
      return request.auth.uid;
    }
    function roleOf(userId) {
      let user = get(at('users', userId)).data;
      return user.deletedAt == null ? user.role : null;
    }
    // A token outlives its account, or a password reset, by up to an hour, so the stored user decides.
    function myRole() {
      let user = get(at('users', me())).data;
      return user.deletedAt == null && request.auth.token.auth_time >= user.get('sessionsFrom', 0) ? user.role : null;
    }
    function isActive() { return request.auth != null && myRole() != null; }
    function hasRole(role) { return request.auth != null && myRole() == role; }
    function isMe(userId) {
      return request.auth != null && me() == userId && isActive();
    }
    function isBlocked(userId) {
      return exists(at('blocks', me() + '_' + userId)) || exists(at('blocks', userId + '_' + me()));
    }
    function isRegularOf(studioId) {
      return get(at('regulars', studioId + '_' + me())).data.status == 'regular';
    }
    function hasPublishedResume() {
      return get(at('resumes', me())).data.status == 'published';
    }
    function studioMaySee(resume, userId) {
      return hasRole('studio') && resume.status == 'published'
        && (resume.visible || exists(/databases/$(database)/documents/resumes/$(userId)/viewers/$(me())));
    }

    function incoming() {
      return request.resource.data;
    }
    function hasExactly(data, fields) {
      return data.keys().toSet() == fields.toSet();
    }
    function changesOnly(fields) {
      return incoming().diff(resource.data).affectedKeys().hasOnly(fields);
    }
    function isText(value, max) {
      return value is string && value.size() <= max;
    }

    // Blank means what JavaScript's trim removes.
    function isFilledText(value, max) {
      return isText(value, max) && !value.matches('[\\s\\pZ\\x0B\\x{FEFF}]*');
    }
    function isId(value) {
      return value.matches('[A-Za-z0-9-]{1,128}');
    }
    function isClassSet(value) {
      return value is list && value.size() <= 3000;
    }

    match /config/app {
      allow get: if true;
    }

    match /users/{userId} {
      allow get: if request.auth != null && me() == userId;

      match /state/{name} {
        allow get: if isMe(userId);
      }
      match /notices/{noticeId} {
        allow read: if isMe(userId);
      }
    }

    match /settings/{userId} {
      function isValid(data) {
        return data.keys().hasOnly(['pushMessages', 'pushNotices', 'jobAlerts', 'noticesReadAt',
            'coverStartsByItself', 'coverOpensToAll', 'coverNeedsConfirming'])
          && data.get('coverStartsByItself', true) is bool && data.get('coverOpensToAll', true) is bool
          && data.get('coverNeedsConfirming', true) is bool
          && data.get('pushMessages', true) is bool && data.get('pushNotices', true) is bool
          && data.get('jobAlerts', true) is bool && data.get('noticesReadAt', request.time) <= request.time;
      }
      allow get: if isMe(userId);
      allow create, update: if isMe(userId) && isValid(incoming());
    }

    // Résumés, studios, photos, jobs and availability are written by their owners through server calls,
    // since others' searches depend on lists that rules cannot look inside.
    match /resumes/{userId} {
      allow get: if isMe(userId) || (studioMaySee(resource.data, userId) && !isBlocked(userId));
      allow list: if hasRole('studio') && resource.data.status == 'published' && resource.data.visible == true;
    }

    match /studios/{userId} {
      allow get: if isActive() && (me() == userId || !isBlocked(userId));
      allow list: if isActive();

      // An instructor gets her own site's notes from a server call, which can tell when her last class ends.
      match /private/arrivalNotes {
        allow get: if isMe(userId);
      }
    }

    match /photos/{userId} {
      allow get: if isMe(userId) || (isActive() && !isBlocked(userId)
        && (exists(at('studios', userId)) || studioMaySee(get(at('resumes', userId)).data, userId)));
    }

    match /jobs/{jobId} {
      // A regular who has left the list still sees the job that she answered.
      function isInAudience(job) {
        return !job.get('regularsOnly', false) || exists(at('applications', jobId + '_' + me()))
          || isRegularOf(job.studioId);
      }

      allow get: if isActive() && (resource == null || resource.data.studioId == me()
        || (resource.data.status != 'draft' && !isBlocked(resource.data.studioId) && isInAudience(resource.data)));
      allow list: if isActive() && (resource.data.listed == true || resource.data.studioId == me());
    }

    function isParty(data) {
      return isActive() && (data.instructorId == me() || data.studioId == me());
    }

    match /applications/{id} {
      function hasFreshOffer(data) {
        return isClassSet(data.offer) && data.offerLapsed == false && data.offeredAt == request.time && data.get('relocates', false) is bool
          && data.rate == get(at('jobs', data.jobId)).data.get('rate', null) && !isBlocked(data.studioId);
      }
      function takesApplications(job) {
        return job.listed && (job.get('listedUntil', null) == null || request.time < job.listedUntil);
      }

      function isNew(data) {
        let job = get(at('jobs', data.jobId)).data;
        return data.keys().removeAll(['relocates']).toSet() == ['jobId', 'studioId', 'instructorId', 'note', 'offer',
            'offerLapsed', 'offeredAt', 'rate', 'stage', 'jobOpen', 'blocked', 'createdAt', 'stageChangedAt'].toSet()
          && id == data.jobId + '_' + me() && data.instructorId == me()
          && takesApplications(job) && data.studioId == job.studioId && data.jobOpen == true
          && data.blocked == false
          && data.stage == 'new' && data.createdAt == request.time && data.stageChangedAt == request.time
          && isText(data.note, 1000) && hasFreshOffer(data);
      }
      function isAmendment() {
        return changesOnly(['offer', 'relocates', 'rate', 'offerLapsed', 'offeredAt']) && hasFreshOffer(incoming())
          && resource.data.stage != 'declined' && get(at('jobs', resource.data.jobId)).data.status == 'open';
      }
      function isWithdrawal() {
        return changesOnly(['stage', 'stageChangedAt']) && resource.data.stage != 'hired'
          && incoming().stage == 'withdrawn' && incoming().stageChangedAt == request.time;
      }
      function isToMe(data) {
        return isMe(data.studioId) && data.blocked == false;
      }

      // By id too, so that she can learn that she has not applied.
      allow get: if isMe(id.split('_')[1]) || (isToMe(resource.data) && !isBlocked(resource.data.instructorId));
      allow list: if isMe(resource.data.instructorId) || isToMe(resource.data);
      allow create: if hasRole('instructor') && hasPublishedResume() && isNew(incoming());
      allow update: if isMe(resource.data.instructorId) && resource.data.stage != 'withdrawn'
        && (isWithdrawal() || isAmendment());
    }

    match /bookings/{id} {
      allow read: if isParty(resource.data);
    }

    match /invitations/{id} {
      allow read: if isParty(resource.data);
    }

    match /regulars/{id} {
      // By id too, so that either can learn that she is not one.
      allow get: if isActive() && me() in id.split('_');
      allow list: if isParty(resource.data);
    }

    match /coverRequests/{id} {
      allow get: if isActive() && (resource.data.studioId == me()
        || (!isBlocked(resource.data.studioId) && isRegularOf(resource.data.studioId)));
      allow list: if isMe(resource.data.studioId);
    }

    match /coverAsks/{id} {
      allow read: if isParty(resource.data);
    }

    match /availability/{userId} {
      allow get: if isMe(userId);

      match /acceptedConflicts/{jobId} {
        function isValid(data) {
          return hasExactly(data, ['off', 'far', 'clash', 'travel'])
            && isClassSet(data.off) && isClassSet(data.far) && isClassSet(data.clash) && isClassSet(data.travel);
        }

        allow get: if isMe(userId);
        allow create, update: if isMe(userId) && isValid(incoming())
          && existsAfter(at('applications', jobId + '_' + userId));
      }
    }

    function isMemberOf(threadId) {
      let ids = threadId.split('_');
      return isActive() && threadId == ids[0] + '_' + ids[1] && isId(ids[0]) && isId(ids[1])
        && ids[0] < ids[1] && me() in ids;
    }

    match /threads/{threadId} {
      allow get: if isMemberOf(threadId);
      allow list: if isActive() && me() in resource.data.memberIds;

      function otherMember() {
        return threadId.split('_').removeAll([me()])[0];
      }

      function sender(userId) {
        return /databases/$(database)/documents/threads/$(threadId)/senders/$(userId);
      }

      // Each message needs a step of its sender's count, which stops at 20 until the other has written.
      match /senders/{userId} {
        function isValid(data) {
          return hasExactly(data, ['count', 'lastClientId']) && isId(data.lastClientId)
            && data.count == (resource == null ? 0 : resource.data.count) + 1
            && (data.count <= 20 || exists(sender(otherMember())));
        }

        allow get: if isMemberOf(threadId);
        allow create, update: if isMemberOf(threadId) && me() == userId && isValid(incoming());
      }

      match /messages/{clientId} {
        function mayWriteTo(userId) {
          return roleOf(userId) != null && !isBlocked(userId) && (exists(at('threads', threadId))
            || (hasRole('instructor') ? exists(at('studios', userId))
              : exists(at('studios', me())) && studioMaySee(get(at('resumes', userId)).data, userId)));
        }
        function isValid(data) {
          return hasExactly(data, ['clientId', 'threadId', 'senderId', 'text', 'sentAt'])
            && isId(clientId) && data.clientId == clientId && data.threadId == threadId && data.senderId == me()
            && isFilledText(data.text, 2000) && data.sentAt == request.time;
        }
        allow read: if isMemberOf(threadId);
        allow create: if isMemberOf(threadId) && isValid(incoming())
          && mayWriteTo(otherMember())
          && getAfter(sender(me())).data.lastClientId == clientId;
      }
    }

    match /readMarkers/{id} {
      function isValid(data) {
        return hasExactly(data, ['threadId', 'userId', 'lastReadAt']) && isMemberOf(data.threadId)
          && data.userId == me() && id == data.threadId + '_' + me() && data.lastReadAt <= request.time;
      }
      allow get: if isMe(id.split('_')[2]);
      allow create: if isValid(incoming());
      allow update: if isValid(incoming()) && incoming().lastReadAt >= resource.data.lastReadAt;
    }

    match /blocks/{id} {
      function isValid(data) {
        return hasExactly(data, ['blockerId', 'blockedId', 'blockedName', 'createdAt']) && isMe(data.blockerId)
          && isId(data.blockedId) && data.blockedId != me() && id == me() + '_' + data.blockedId
          && isText(data.blockedName, 80) && data.createdAt == request.time;
      }
      allow get, delete: if isMe(id.split('_')[0]);
      allow list: if isMe(resource.data.blockerId);
      allow create, update: if isValid(incoming());
    }

    match /purchases/{id} {
      allow read: if isMe(resource.data.userId);
    }

    match /reports/{id} {
      // So that a phone can find out whether a report arrived.
      allow get: if isActive() && (resource == null || resource.data.reporterId == me());
      allow create: if hasExactly(incoming(), ['reporterId', 'targetType', 'targetId', 'reason', 'createdAt'])
        && isMe(incoming().reporterId) && incoming().targetType in ['user', 'job', 'message']
        && isFilledText(incoming().targetId, 400) && isFilledText(incoming().reason, 1000)
        && incoming().createdAt == request.time;
    }
  }
}
