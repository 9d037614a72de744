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
    // A token outlives its account by up to an hour, so the stored user decides.
    function isActive() {
      return request.auth != null && roleOf(me()) != null;
    }
    function hasRole(role) {
      return request.auth != null && roleOf(me()) == role;
    }
    function isMe(userId) {
      return request.auth != null && me() == userId && isActive();
    }
    function isBlocked(userId) {
      return exists(at('blocks', me() + '_' + userId)) || exists(at('blocks', userId + '_' + me()));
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
    function isText(value, min, max) {
      return value is string && value.size() >= min && value.size() <= max;
    }
    function isList(value, max) {
      return value is list && value.size() <= max;
    }
    function isWhole(value, min, max) {
      return value is int && value >= min && value <= max;
    }
    function isChoiceOf(value, options) {
      return isList(value, options.size()) && value.hasOnly(options);
    }
    function isId(value) {
      return value.matches('[A-Za-z0-9-]{1,128}');
    }
    function isDateOrNull(value) {
      return value == null || value.matches('2[0-9]{3}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }
    function isJpeg(value, max) {
      return isText(value, 0, max) && value.matches('data:image/jpeg;base64,[A-Za-z0-9+/=]+');
    }
    function isThumbnail(value) {
      return value == null || isJpeg(value, 30000);
    }
    function isClassSet(value) {
      return isList(value, 500);
    }
    function isApparatus(value) {
      return isChoiceOf(value, ['mat', 'reformer', 'cadillac', 'chair', 'barrel', 'tower']);
    }
    function jobTypes() {
      return ['permanent', 'seasonal', 'temporary'];
    }

    function placeFields() {
      return ['city', 'country', 'lat', 'lng', 'zone'];
    }
    function isPlace(data) {
      return isText(data.city, 1, 120) && data.country.matches('[A-Z]{2}') && isText(data.zone, 1, 60)
        && math.abs(data.lat) <= 90 && math.abs(data.lng) <= 180;
    }
    // The same tokens as features/places/cells.logic.ts, so that nothing is listed where it is not.
    function cell(data, level) {
      return string(level) + ':' + string(int(math.floor((data.lat + 90.0) * level)))
        + ':' + string(int(math.floor((data.lng + 180.0) * level)) % (360 * level));
    }
    function cellsWith(cells, data, piece) {
      return piece in data.apparatus ? ' ' + cells.join('|' + piece + ' ') + '|' + piece : '';
    }
    function isListedInPlace(data) {
      let cells = ['world', cell(data, 1), cell(data, 2), cell(data, 4), cell(data, 8), cell(data, 16)];
      let tokens = cells.join(' ') + cellsWith(cells, data, 'mat') + cellsWith(cells, data, 'reformer')
        + cellsWith(cells, data, 'cadillac') + cellsWith(cells, data, 'chair')
        + cellsWith(cells, data, 'barrel') + cellsWith(cells, data, 'tower');
      return isPlace(data) && data.cells == tokens.split(' ');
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
        return data.keys().hasOnly(['pushMessages', 'pushNotices', 'jobAlerts', 'noticesReadAt'])
          && data.get('pushMessages', true) is bool && data.get('pushNotices', true) is bool
          && data.get('jobAlerts', true) is bool && data.get('noticesReadAt', request.time) <= request.time;
      }
      allow get: if isMe(userId);
      allow create, update: if isMe(userId) && isValid(incoming());
    }

    match /resumes/{userId} {
      function isValid(data) {
        return hasExactly(data, ['userId', 'displayName', 'photoUrl', 'headline', 'bio', 'certifications',
            'apparatus', 'classTypes', 'yearsTeaching', 'languages', 'history', 'relocate', 'jobTypesWanted',
            'availability', 'visible', 'status', 'updatedAt', 'cells'].concat('city' in data ? placeFields() : []))
          && data.userId == userId && data.updatedAt == request.time
          && isText(data.displayName, 0, 60) && isThumbnail(data.photoUrl) && isText(data.headline, 0, 80)
          && isText(data.bio, 0, 2000) && isText(data.availability, 0, 200)
          && isList(data.certifications, 20) && isList(data.history, 30)
          && isList(data.languages, 20) && data.languages.join('').size() <= 400
          && isApparatus(data.apparatus) && isChoiceOf(data.classTypes, ['group', 'private', 'duet'])
          && isChoiceOf(data.jobTypesWanted, jobTypes()) && isWhole(data.yearsTeaching, 0, 60)
          && data.relocate is bool && data.visible is bool
          && ('city' in data ? isListedInPlace(data) : data.cells == []);
      }
      function isPublishable(data) {
        return data.status == 'published' && data.displayName.trim().size() >= 2 && data.headline.trim() != ''
          && data.apparatus != [] && data.jobTypesWanted != [] && 'city' in data;
      }
      function staysDraft() {
        return incoming().status == 'draft' && (resource == null || resource.data.status == 'draft');
      }
      allow get: if isMe(userId) || (studioMaySee(resource.data, userId) && !isBlocked(userId));
      allow list: if hasRole('studio') && resource.data.status == 'published' && resource.data.visible == true;
      allow create, update: if hasRole('instructor') && me() == userId
        && (isPublishable(incoming()) || staysDraft()) && isValid(incoming());
    }

    match /studios/{userId} {
      function isValid(data) {
        return hasExactly(data, ['userId', 'name', 'logoUrl', 'about', 'apparatus', 'website', 'cells'].concat(placeFields()))
          && data.userId == userId && isText(data.name, 2, 80) && isThumbnail(data.logoUrl)
          && isText(data.about, 0, 2000) && isText(data.website, 0, 200)
          && isApparatus(data.apparatus) && isListedInPlace(data);
      }
      allow get: if isActive() && (me() == userId || !isBlocked(userId));
      allow list: if isActive();
      allow create, update: if hasRole('studio') && me() == userId && isValid(incoming());
    }

    match /photos/{userId} {
      allow get: if isMe(userId) || (isActive() && !isBlocked(userId)
        && (exists(at('studios', userId)) || studioMaySee(get(at('resumes', userId)).data, userId)));
      allow create, update: if isMe(userId) && hasExactly(incoming(), ['image']) && isJpeg(incoming().image, 700000);
      allow delete: if isMe(userId);
    }

    match /jobs/{jobId} {
      function isOwner(data) {
        return hasRole('studio') && data.studioId == me();
      }
      function hasValidWording(data) {
        return isText(data.title, 4, 80) && isText(data.description, data.status == 'draft' ? 0 : 20, 4000)
          && isText(data.payText, 0, 120) && isApparatus(data.apparatus) && isListedInPlace(data);
      }
      function hasValidDates(data) {
        return isDateOrNull(data.startDate) && isDateOrNull(data.endDate)
          && data.firstDate == (data.startDate == null ? '2000-01-01' : data.startDate)
          && data.lastDate == (data.endDate == null ? '9999-12-31' : data.endDate)
          && (data.timetable == null || (hasExactly(data.timetable, ['weekly', 'skip'])
            && isList(data.timetable.weekly, 100) && isList(data.timetable.skip, 200)));
      }
      function isDraft(data) {
        return data.status == 'draft' && data.listed == false && data.publishedAt == null;
      }
      function isJustPublished(data) {
        return data.status == 'open' && data.listed == true && data.publishedAt == request.time
          && data.firstDate <= data.lastDate
          && (data.type == 'permanent' || (data.startDate != null && data.endDate != null));
      }
      function isWholeJob(data, createdAt) {
        return hasExactly(data, ['studioId', 'studioName', 'title', 'type', 'description', 'payText', 'apparatus',
            'startDate', 'endDate', 'firstDate', 'lastDate', 'timetable', 'cells', 'status', 'listed', 'createdAt',
            'publishedAt', 'featured', 'featuredUntil', 'counts', 'taken'].concat(placeFields()))
          && isOwner(data) && data.studioName == get(at('studios', me())).data.name && data.createdAt == createdAt
          && data.featured == false && data.featuredUntil == null && data.counts == {} && data.taken == []
          && data.type in jobTypes() && (isDraft(data) || isJustPublished(data))
          && hasValidDates(data) && hasValidWording(data);
      }
      function isRewording() {
        return changesOnly(['title', 'description', 'payText', 'apparatus', 'cells']) && hasValidWording(incoming());
      }
      function isClosing() {
        return changesOnly(['status', 'listed']) && incoming().status == 'closed' && incoming().listed == false;
      }
      allow get: if isActive() && (resource == null || resource.data.studioId == me()
        || (resource.data.status != 'draft' && !isBlocked(resource.data.studioId)));
      allow list: if isActive()
        && (resource.data.listed == true || resource.data.status == 'open' || resource.data.studioId == me());
      allow create: if isId(jobId) && isWholeJob(incoming(), request.time);
      allow update: if resource.data.status == 'draft'
        ? resource.data.studioId == me() && isWholeJob(incoming(), resource.data.createdAt)
        : resource.data.status == 'open' && isOwner(resource.data) && (isClosing() || isRewording());
      allow delete: if isOwner(resource.data) && resource.data.status == 'draft';
    }

    function isParty(data) {
      return isActive() && (data.instructorId == me() || data.studioId == me());
    }

    match /applications/{id} {
      function hasFreshOffer(data) {
        return isClassSet(data.offer) && data.offerLapsed == false && data.offeredAt == request.time
          && !isBlocked(data.studioId);
      }
      function isNew(data) {
        let job = get(at('jobs', data.jobId)).data;
        return hasExactly(data, ['jobId', 'studioId', 'instructorId', 'note', 'offer', 'offerLapsed', 'offeredAt',
            'stage', 'jobOpen', 'createdAt', 'stageChangedAt'])
          && id == data.jobId + '_' + me() && data.instructorId == me()
          && job.status == 'open' && data.studioId == job.studioId && data.jobOpen == true
          && data.stage == 'new' && data.createdAt == request.time && data.stageChangedAt == request.time
          && isText(data.note, 0, 1000) && hasFreshOffer(data);
      }
      function isAmendment() {
        return changesOnly(['offer', 'offerLapsed', 'offeredAt']) && hasFreshOffer(incoming());
      }
      function isWithdrawal() {
        return changesOnly(['stage', 'stageChangedAt']) && resource.data.stage != 'hired'
          && incoming().stage == 'withdrawn' && incoming().stageChangedAt == request.time;
      }
      // By id too, so that she can learn that she has not applied.
      allow get: if isMe(id.split('_')[1]) || isParty(resource.data);
      allow list: if isParty(resource.data);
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

    match /availability/{userId} {
      function isHers() {
        return hasRole('instructor') && me() == userId;
      }
      function isValid(data) {
        return hasExactly(data, ['home', 'radiusKm', 'gapMinutes', 'weeklyCapMinutes', 'discoverable', 'hours',
            'overrides', 'timeOff', 'trips', 'commitments', 'reach'])
          && hasExactly(data.home, placeFields()) && isPlace(data.home)
          && isWhole(data.radiusKm, 1, 100) && isWhole(data.gapMinutes, 0, 240)
          && (data.weeklyCapMinutes == null || isWhole(data.weeklyCapMinutes, 60, 6000))
          && data.discoverable is bool && isList(data.hours, 70) && isList(data.trips, 50)
          && data.overrides.concat(data.timeOff).concat(data.trips).concat(data.commitments).size() <= 1000
          && isList(data.reach, 24 * (data.trips.size() + 1));
      }
      allow get: if isMe(userId);
      allow create, update: if isHers() && isValid(incoming());

      match /waivers/{jobId} {
        allow get: if isMe(userId);
        allow create, update: if isHers() && hasExactly(incoming(), ['off', 'far', 'travel'])
          && isClassSet(incoming().off) && isClassSet(incoming().far) && isClassSet(incoming().travel);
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

      match /messages/{clientId} {
        function mayWriteTo(userId) {
          return roleOf(userId) != null && !isBlocked(userId) && (exists(at('threads', threadId))
            || (hasRole('instructor') ? exists(at('studios', userId))
              : exists(at('studios', me())) && studioMaySee(get(at('resumes', userId)).data, userId)));
        }
        function isValid(data) {
          return hasExactly(data, ['clientId', 'threadId', 'senderId', 'text', 'sentAt'])
            && isId(clientId) && data.clientId == clientId && data.threadId == threadId && data.senderId == me()
            && isText(data.text, 1, 2000) && data.sentAt == request.time;
        }
        allow read: if isMemberOf(threadId);
        allow create: if isMemberOf(threadId) && isValid(incoming())
          && mayWriteTo(threadId.split('_').removeAll([me()])[0]);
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
          && isText(data.blockedName, 0, 80) && data.createdAt == request.time;
      }
      allow get, delete: if isMe(id.split('_')[0]);
      allow list: if isMe(resource.data.blockerId);
      allow create, update: if isValid(incoming());
    }

    match /purchases/{id} {
      allow read: if isMe(resource.data.userId);
    }

    match /reports/{id} {
      allow create: if hasExactly(incoming(), ['reporterId', 'targetType', 'targetId', 'reason', 'createdAt'])
        && isMe(incoming().reporterId) && incoming().targetType in ['user', 'job', 'message']
        && isText(incoming().targetId, 1, 400) && isText(incoming().reason, 1, 1000)
        && incoming().createdAt == request.time;
    }
  }
}
