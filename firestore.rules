rules_version = '2';

// Clients write only under their own users/{userId}; Cloud Functions write everything else.
// A path without a rule (deviceTokens, pushJobs, hiddenReviews) is denied to every client.
// The field limits repeat those in core/src/schemas.
service cloud.firestore {
  match /databases/{database}/documents {

    // Callers

    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // Fails, and so denies the request, when the profile does not exist.
    function getCallerProfile() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // An ID token outlives its account by up to an hour, so the profile is checked too.
    function hasActiveProfile() {
      return getCallerProfile().get('deletionStartedAt', null) == null;
    }

    function isActiveOwner(userId) {
      return isOwner(userId) && hasActiveProfile();
    }

    // The claim stays in the ID token after revocation; the profile's role changes at once.
    function isEditor() {
      return request.auth != null
        && request.auth.token.get('role', null) == 'editor'
        && getCallerProfile().role == 'editor'
        && hasActiveProfile();
    }

    function isFollower(eventId) {
      return request.auth != null
        && exists(/databases/$(database)/documents/users/$(request.auth.uid)/followedEvents/$(eventId));
    }

    // Fields

    function hasExactFields(data, fieldNames) {
      return data.keys().hasAll(fieldNames) && data.keys().hasOnly(fieldNames);
    }

    function changesOnlyFields(fieldNames) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
    }

    function isValidId(value) {
      return value is string && value.matches('[\\w-]{1,300}') && !value.matches('__.*');
    }

    // Patterns count code points, as zod does; size() counts an emoji twice, and trim() keeps
    // Unicode spaces.
    function isValidDisplayName(value) {
      return value is string
        && value.matches('(?s).{2,40}')
        && value.replace('[\\s\\v\\p{Z}\\x{FEFF}]', '').matches('.{2,}');
    }

    function isValidAvatarUrl(value) {
      return value is string
        && value.size() <= 16 * 1024
        && value.matches('data:image/jpeg;base64,[A-Za-z0-9+/]+={0,2}');
    }

    // Catalog

    function isPublished() {
      return resource.data.status == 'published';
    }

    match /bars/{barId} {
      allow read: if isPublished() || isEditor();
    }

    match /neighbourhoods/{neighbourhoodId} {
      allow read: if isPublished() || isEditor();
    }

    match /events/{eventId} {
      allow read: if isPublished() || isEditor();
      // Followers keep a cancelled or archived event. A member can follow any id, so publishedAt
      // is what keeps a draft private.
      allow get: if resource.data.get('publishedAt', null) != null && isFollower(eventId);
    }

    match /tombstones/{tombstoneId} {
      allow read: if true;
    }

    // Reviews

    match /reviews/{reviewId} {
      allow read: if resource.data.status in ['visible', 'reported']
        || isOwner(resource.data.userId)
        || isEditor();
    }

    match /reviewReports/{reportId} {
      allow read: if isEditor();
    }

    // Members

    match /users/{userId} {
      function hasValidPreferences(data) {
        return isValidDisplayName(data.displayName)
          && (data.get('avatarUrl', null) == null || isValidAvatarUrl(data.avatarUrl))
          && (data.get('homeNeighbourhoodId', null) == null || isValidId(data.homeNeighbourhoodId))
          && data.distanceUnit in ['km', 'mi']
          && data.notifyNewBars is bool
          && data.notifyNewEvents is bool
          && data.notifyReminders is bool
          && data.reminderLead in ['1h', '1d', 'both'];
      }

      allow get: if isOwner(userId);
      allow update: if isActiveOwner(userId)
        && changesOnlyFields([
          'displayName', 'avatarUrl', 'homeNeighbourhoodId', 'distanceUnit',
          'notifyNewBars', 'notifyNewEvents', 'notifyReminders', 'reminderLead'
        ])
        && hasValidPreferences(request.resource.data);

      // savedAt, followedAt and blockedAt are not compared with request.time: they hold the time
      // of the tap, and the action can stay queued offline for days.

      match /savedBars/{barId} {
        function isValidSavedBar(data) {
          return hasExactFields(data, ['userId', 'barId', 'savedAt'])
            && data.userId == userId
            && data.barId == barId
            && isValidId(barId)
            && data.savedAt is timestamp;
        }

        allow read: if isOwner(userId);
        allow create, update: if isActiveOwner(userId) && isValidSavedBar(request.resource.data);
        allow delete: if isActiveOwner(userId);
      }

      match /followedEvents/{eventId} {
        function isValidFollowedEvent(data) {
          return hasExactFields(data, ['userId', 'eventId', 'followedAt', 'reminderIds'])
            && data.userId == userId
            && data.eventId == eventId
            && isValidId(eventId)
            && data.followedAt is timestamp
            && data.reminderIds is list
            && data.reminderIds.size() <= 2
            && data.reminderIds.hasOnly([eventId + ':1h', eventId + ':1d']);
        }

        allow read: if isOwner(userId);
        allow create, update: if isActiveOwner(userId) && isValidFollowedEvent(request.resource.data);
        allow delete: if isActiveOwner(userId);
      }

      match /blockedUsers/{blockedUserId} {
        function isValidBlockedUser(data) {
          return hasExactFields(data, ['blockedUserId', 'displayName', 'blockedAt'])
            && data.blockedUserId == blockedUserId
            && isValidId(blockedUserId)
            && isValidDisplayName(data.displayName)
            && data.blockedAt is timestamp;
        }

        allow read: if isOwner(userId);
        allow create, update: if isActiveOwner(userId) && isValidBlockedUser(request.resource.data);
        allow delete: if isActiveOwner(userId);
      }

      match /pushMessages/{messageId} {
        allow read: if isOwner(userId);
        allow update: if isActiveOwner(userId)
          && changesOnlyFields(['receivedAt'])
          && request.resource.data.receivedAt == request.time;
      }
    }
  }
}
