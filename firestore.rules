rules_version = '2';

// A client may write only its own participant document of a call. All other writes come from the
// functions. A path that has no rule here is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    // Numbers are reassigned, so a matching uid does not prove that the token is the holder's.
    function isHolder(number) {
      return isSignedIn()
        && request.auth.uid == number
        && request.auth.token.registrationId
          == get(/databases/$(database)/documents/numbers/$(number)).data.registrationId;
    }

    match /numbers/{number} {
      allow get: if isHolder(number);
    }

    match /envelopes/{envelopeId} {
      allow read: if isHolder(resource.data.to);
    }

    match /imageBlobs/{envelopeId} {
      function isRecipient() {
        return isHolder(get(/databases/$(database)/documents/envelopes/$(envelopeId)).data.to);
      }

      allow get: if isRecipient();

      match /chunks/{index} {
        allow read: if isRecipient();
      }
    }

    match /incomingCalls/{roomId} {
      allow read: if isHolder(resource.data.to);
    }

    match /calls/{roomId} {
      function getRoom() {
        return get(/databases/$(database)/documents/calls/$(roomId)).data;
      }

      function isRoomOpen() {
        return exists(/databases/$(database)/documents/calls/$(roomId))
          && getRoom().state != 'ended';
      }

      function isCaller(room) {
        return room.from == 'web' ? request.auth.token.roomId == roomId : isHolder(room.from);
      }

      function isParticipant(room) {
        return isHolder(room.to) || isCaller(room);
      }

      // An ended room names nobody, so the rules cannot tell its participants from other clients.
      allow get: if isSignedIn()
        && (resource == null || resource.data.state == 'ended' || isParticipant(resource.data));

      match /participants/{role} {
        function isOwner() {
          return (role == 'caller' && isCaller(getRoom()))
            || (role == 'callee' && isHolder(getRoom().to));
        }

        // Rules have no loops. `join` converts each element to a string, so only a list of strings
        // equals the result of joining and splitting it.
        function isListOfStrings(values) {
          return values is list && (values.size() == 0 || values.join(',').split(',') == values);
        }

        // The bounds are MAX_SIGNAL_COUNT and MAX_SIGNALS_TOTAL_LENGTH of the contract.
        function isValidParticipant(participant) {
          return participant.keys().hasOnly(['ephemeralKey', 'signals', 'acceptedAt'])
            && participant.ephemeralKey.matches('[A-Za-z0-9_-]{43}')
            && isListOfStrings(participant.signals)
            && participant.signals.size() <= 64
            && participant.signals.join('').size() <= 65536;
        }

        function isAcceptingInTime() {
          return role == 'callee'
            && request.resource.data.acceptedAt == request.time
            && request.time < getRoom().expiresAt;
        }

        function isValidAcceptedAt(previousAcceptedAt) {
          return previousAcceptedAt == null
            ? !('acceptedAt' in request.resource.data) || isAcceptingInTime()
            : request.resource.data.acceptedAt == previousAcceptedAt;
        }

        allow read: if isSignedIn() && isRoomOpen() && isParticipant(getRoom());

        allow create: if isOwner()
          && isValidParticipant(request.resource.data)
          && isValidAcceptedAt(null);

        allow update: if isOwner()
          && isValidParticipant(request.resource.data)
          && isValidAcceptedAt(resource.data.get('acceptedAt', null))
          && request.resource.data.ephemeralKey == resource.data.ephemeralKey;
      }
    }
  }
}
