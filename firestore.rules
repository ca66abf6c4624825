rules_version = '2';

// Whatever is not allowed here is for Cloud Functions alone. See docs/data.md.
service cloud.firestore {
  match /databases/{database}/documents {
    function userPath() {
      return /databases/$(database)/documents/users/$(request.auth.uid);
    }

    function user() {
      return get(userPath()).data;
    }

    // The server has made this user's record, and has not ended this session.
    function isUser(id) {
      return request.auth != null
        && request.auth.uid == id
        && request.auth.token.auth_time >= user().sessionsFrom;
    }

    function writesAs(id) {
      return isUser(id) && !user().deleting;
    }

    function isPaid() {
      return user().plan in ['plus', 'premium']
        && (user().planExpiresAt == null || user().planExpiresAt > request.time.toMillis());
    }

    function changed() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isText(value, least, most) {
      return value is string && value.size() >= least && value.size() <= most;
    }

    match /users/{userId} {
      function arePrefs(prefs) {
        return prefs.keys().hasOnly(['accidentals', 'leftHanded', 'volume', 'theme'])
          && prefs.accidentals in ['sharps', 'flats']
          && prefs.leftHanded is bool
          && prefs.volume is number && prefs.volume >= 0 && prefs.volume <= 1
          && prefs.theme in ['dark', 'light'];
      }

      // An empty slot, for a dashboard that the same batch creates.
      function claimsSlot(id) {
        let dashboard = /databases/$(database)/documents/dashboards/$(id);
        return resource.data.freeSlot == null && !exists(dashboard) && existsAfter(dashboard);
      }

      allow get: if isUser(userId);
      allow update: if writesAs(userId)
        && changed().hasOnly(['displayName', 'prefs'])
        && isText(request.resource.data.displayName, 2, 30)
        && arePrefs(request.resource.data.prefs);
      allow update: if writesAs(userId)
        && changed().hasOnly(['freeSlot'])
        && claimsSlot(request.resource.data.freeSlot);
    }

    match /dashboards/{id} {
      function isEdit(data) {
        return isText(data.title, 1, 80)
          && (data.globalKey == null || isText(data.globalKey, 1, 40))
          && (data.globalScale == null || isText(data.globalScale, 1, 40))
          && data.layout is string && data.layout.toUtf8().size() <= 700000
          && data.lineage is list && data.lineage.size() <= 100
          && isText(data.lineage[0], 1, 64) && data.lineage.join('').size() <= 6400
          && data.updatedAt is int
          && data.updatedAt >= request.time.toMillis() - 20000
          && data.updatedAt <= request.time.toMillis() + 2000
          && data.syncedAt == request.time;
      }

      function isNew(data) {
        return data.keys().hasOnly([
            'title', 'globalKey', 'globalScale', 'layout', 'lineage', 'rev', 'updatedAt', 'syncedAt',
            'ownerId', 'visibility', 'shareToken', 'sourceDashboardId', 'copyCount', 'tags', 'setAside',
            'createdAt', 'deletedAt'
          ])
          && data.rev == 1
          && data.visibility == 'private'
          && data.shareToken == null
          && data.sourceDashboardId == null
          && data.copyCount == 0
          && data.tags == []
          && data.setAside == []
          && data.createdAt == data.updatedAt
          && data.deletedAt == null;
      }

      allow read: if resource.data.visibility == 'published' || isUser(resource.data.ownerId);
      allow create: if writesAs(request.resource.data.ownerId)
        && id.matches('[\\w-]{1,128}')
        && isNew(request.resource.data)
        && isEdit(request.resource.data)
        && (getAfter(userPath()).data.freeSlot == id || (isPaid() && user().freeSlot != null));
      allow update: if writesAs(resource.data.ownerId)
        && changed().hasOnly([
          'title', 'globalKey', 'globalScale', 'layout', 'lineage', 'rev', 'updatedAt', 'syncedAt'
        ])
        && request.resource.data.rev == resource.data.rev + 1
        && resource.data.deletedAt == null
        && isEdit(request.resource.data)
        && (isPaid() || user().freeSlot == id);

      match /versions/{versionId} {
        allow read: if isUser(resource.data.ownerId) && (isPaid() || resource.data.kind == 'conflict');
      }
    }

    match /gameResults/{id} {
      function isCount(value) {
        return value is int && value >= 0;
      }

      function arePlaces(places) {
        return places is list && places.size() <= 500 && places.join('').size() <= 1500;
      }

      function isResult(data) {
        return data.keys().hasOnly([
            'id', 'userId', 'gameId', 'score', 'correct', 'wrong', 'playedAt', 'standard', 'hits', 'misses',
            'syncedAt'
          ])
          && data.id == id
          && isCount(data.correct) && isCount(data.wrong)
          && data.score is int && data.score == data.correct - data.wrong
          && isCount(data.playedAt)
          && data.standard is bool
          && arePlaces(data.hits) && arePlaces(data.misses)
          && data.syncedAt == request.time;
      }

      function mayPlay(game) {
        return game == 'find-the-note' || (game == 'name-the-fret' && isPaid());
      }

      allow read: if isUser(resource.data.userId);
      allow create: if writesAs(request.resource.data.userId)
        && isResult(request.resource.data)
        && mayPlay(request.resource.data.gameId);
    }

    match /listings/{id} {
      allow read: if true;
    }

    match /hiddenAuthors/{id} {
      allow read: if isUser(resource.data.userId);
    }

    match /aiJobs/{id} {
      allow read: if isUser(resource.data.userId);
    }

    match /exports/{id} {
      allow read: if isUser(resource.data.userId);
    }
  }
}
