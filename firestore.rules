rules_version = '2';

// Everything not listed is denied, including payments, claimCodes, rateLimits and images.
// Clients write only their own preferences, favorites and push tokens.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function hasExactly(fields) {
      return request.resource.data.keys().hasOnly(fields) && request.resource.data.keys().hasAll(fields);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    // A token outlives its deleted account by up to an hour.
    function isExistingUser(userId) {
      return isUser(userId) && exists(/databases/$(database)/documents/users/$(userId));
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && request.resource.data.diff(resource.data).affectedKeys()
          .hasOnly(['locale', 'theme', 'notificationsEnabled', 'displayName'])
        && request.resource.data.locale in ['fr', 'en']
        && request.resource.data.theme in ['system', 'light', 'dark']
        && request.resource.data.notificationsEnabled is bool
        && isText(request.resource.data.displayName, 80);

      match /favorites/{eventId} {
        allow read, delete: if isUser(userId);
        allow create, update: if isExistingUser(userId)
          && hasExactly(['userId', 'eventId', 'createdAt'])
          && request.resource.data.userId == userId
          && request.resource.data.eventId == eventId
          && request.resource.data.createdAt is int;
      }
    }

    // The id is "<userId>_<platform>", which bounds the documents that one member can create.
    match /pushTokens/{tokenId} {
      function isOwnTokenId() {
        return request.auth != null
          && tokenId in [request.auth.uid + '_ios', request.auth.uid + '_android'];
      }
      allow get, delete: if isOwnTokenId();
      allow create, update: if isExistingUser(request.resource.data.userId)
        && hasExactly(['userId', 'token', 'platform'])
        && isOwnTokenId()
        && tokenId == request.auth.uid + '_' + request.resource.data.platform
        && isText(request.resource.data.token, 4096);
    }

    match /events/{eventId} {
      allow get;

      match /ticketTypes/{ticketTypeId} {
        allow read;
      }
    }

    match /competitions/{competitionId} {
      allow read;

      match /contestants/{contestantId} {
        allow read;
      }
      match /votePacks/{votePackId} {
        allow read;
      }
      match /votes/{receiptCode} {
        allow read;
      }
    }

    match /eventDrafts/{eventId} {
      allow read: if isUser(resource.data.organizerId);
    }
    match /competitionDrafts/{competitionId} {
      allow read: if isUser(resource.data.organizerId);
    }
    match /eventSecrets/{eventId} {
      allow get: if isUser(resource.data.organizerId);
    }
    match /salesTotals/{subjectId} {
      allow read: if isUser(resource.data.organizerId);
    }

    // A guest has no account, so the unguessable id of a guest's order is its credential.
    match /orders/{orderId} {
      allow get: if resource.data.userId == null;
      allow read: if isUser(resource.data.userId);
    }

    match /tickets/{ticketId} {
      allow read: if isUser(resource.data.holderUserId);
    }
    match /staffGrants/{grantId} {
      allow read: if isUser(resource.data.userId);
    }
    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.userId);
    }
  }
}
