rules_version = '2';

// Whatever no rule allows is denied. Functions use the Admin SDK, which bypasses these rules.
// Lengths and enumerations repeat those of packages/domain; test/rules asserts that they agree.
service cloud.firestore {
  match /databases/{database}/documents {
    function hasExactFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isNonBlankText(value, maxLength) {
      return isText(value, maxLength) && value.trim().size() > 0;
    }

    function isDocumentId(value) {
      return value is string && value.matches('[A-Za-z0-9-]{1,128}');
    }

    function isExerciseId(value) {
      return value in [
        'long-exhale', 'box-breathing', 'cyclic-sighing',
        'five-senses', 'notice-and-refocus', 'muscle-release',
        'worry-postponement', 'bedtime-list', 'three-good-things', 'values',
        'thought-record', 'naming-a-thought', 'self-compassion-break'
      ];
    }

    // A token for an unverified address can belong to someone who registered another's address.
    function isSignedIn() {
      return request.auth != null && request.auth.token.get('email_verified', true);
    }

    function hasProfile() {
      return exists(/databases/$(database)/documents/users/$(request.auth.uid));
    }

    match /ads/{adId} {
      allow read: if isSignedIn() && hasProfile();
    }

    match /users/{uid} {
      function isCaller() {
        return isSignedIn() && request.auth.uid == uid;
      }

      // An ID token outlives its account by up to an hour. The server-created profile does not.
      function isOwner() {
        return isCaller() && hasProfile();
      }

      function hasValidPreferences(profile) {
        return isText(profile.displayName, 40)
          && profile.tone in ['gentle', 'direct', 'playful']
          && profile.replyLength in ['short', 'medium']
          && profile.voiceEnabled is bool
          && (profile.reminderTime == null
            || profile.reminderTime.matches('([01][0-9]|2[0-3]):[0-5][0-9]'))
          && (profile.country == null || profile.country.matches('[A-Z]{2}'));
      }

      function hasValidConsent(profile) {
        return !getChangedFields().hasAny(['aiConsentVersion', 'aiConsentAt'])
          || (profile.aiConsentVersion == null && profile.aiConsentAt == null)
          || (profile.aiConsentVersion == 1 && profile.aiConsentAt == request.time);
      }

      // The app listens to the profile before `syncAccount` has created it.
      allow get: if isCaller();
      allow update: if isCaller()
        && getChangedFields().hasOnly([
          'displayName', 'tone', 'replyLength', 'voiceEnabled', 'reminderTime', 'country',
          'aiConsentVersion', 'aiConsentAt'
        ])
        && hasValidPreferences(request.resource.data)
        && hasValidConsent(request.resource.data);

      match /introAnswers/{conversationId} {
        allow read: if isOwner();
      }

      match /usageCounters/{localDate} {
        allow read: if isOwner();
      }

      match /plans/{planId} {
        allow read: if isOwner();

        match /days/{dayId} {
          allow read: if isOwner();
        }
      }

      match /smallSteps/{dayId} {
        function hasValidCompletion(step) {
          return (step.done == true && step.doneAt is timestamp)
            || (step.done == false && step.doneAt == null);
        }

        allow read: if isOwner();
        allow update: if isOwner()
          && getChangedFields().hasOnly(['done', 'doneAt'])
          && hasValidCompletion(request.resource.data);
      }

      match /memories/{memoryId} {
        allow read: if isOwner();
        allow update: if isOwner()
          && getChangedFields().hasOnly(['isPinned'])
          && request.resource.data.isPinned is bool;
      }

      match /conversations/{conversationId} {
        allow read: if isOwner();

        match /messages/{messageId} {
          // The suffix `-reply` is reserved for the ids that the server derives.
          function isNewUserMessage(message) {
            return isDocumentId(messageId + '-reply')
              && !messageId.matches('.*-reply')
              && hasExactFields(message, ['role', 'text', 'inputMode', 'status', 'createdAt'])
              && message.role == 'user'
              && isNonBlankText(message.text, 4000)
              && message.inputMode in ['text', 'voice']
              && message.status == 'sending'
              && message.createdAt == request.time;
          }

          allow read: if isOwner();
          allow create: if isOwner()
            && isNewUserMessage(request.resource.data)
            && exists(/databases/$(database)/documents/users/$(uid)/conversations/$(conversationId));
          allow update: if isOwner()
            && resource.data.role == 'user'
            && resource.data.status != 'sent'
            && getChangedFields().hasOnly(['status'])
            && request.resource.data.status in ['sending', 'failed'];
        }
      }

      // The owner writes the documents below whole, possibly twice, and with the phone's clock.

      match /journalEntries/{entryId} {
        function isJournalEntry(entry) {
          return isDocumentId(entryId)
            && hasExactFields(entry, ['text', 'exerciseId', 'dayId', 'createdAt', 'updatedAt'])
            && isNonBlankText(entry.text, 10000)
            && (entry.exerciseId == null || isExerciseId(entry.exerciseId))
            && (entry.dayId == null || isDocumentId(entry.dayId))
            && entry.createdAt is timestamp
            && entry.updatedAt is timestamp;
        }

        allow read, delete: if isOwner();
        allow create, update: if isOwner() && isJournalEntry(request.resource.data);
      }

      match /moodRatings/{ratingId} {
        function isMoodRating(rating) {
          return hasExactFields(rating, ['dayId', 'phase', 'value', 'createdAt'])
            && isDocumentId(rating.dayId)
            && rating.phase in ['before', 'after']
            && ratingId == rating.dayId + '-' + rating.phase
            && rating.value in [1, 2, 3, 4, 5]
            && rating.createdAt is timestamp;
        }

        allow read, delete: if isOwner();
        allow create, update: if isOwner() && isMoodRating(request.resource.data);
      }

      match /exerciseFeedback/{exerciseId} {
        function isExerciseFeedback(feedback) {
          return isExerciseId(exerciseId)
            && hasExactFields(feedback, ['didHelp', 'updatedAt'])
            && feedback.didHelp is bool
            && feedback.updatedAt is timestamp;
        }

        allow read, delete: if isOwner();
        allow create, update: if isOwner() && isExerciseFeedback(request.resource.data);
      }

      match /replyReports/{messageId} {
        function isReplyReport(report) {
          return isDocumentId(messageId)
            && hasExactFields(report, ['conversationId', 'reason', 'createdAt'])
            && isDocumentId(report.conversationId)
            && report.reason in ['harmful', 'medicalAdvice', 'untrue', 'unhelpful']
            && report.createdAt is timestamp;
        }

        allow read, delete: if isOwner();
        allow create, update: if isOwner() && isReplyReport(request.resource.data);
      }

      match /safetyPlanItems/{itemId} {
        function isSafetyNote(note) {
          return hasExactFields(note, ['section', 'text', 'createdAt'])
            && note.section in [
              'warningSigns', 'copingStrategies', 'placesAndPeople', 'environmentSteps'
            ]
            && isNonBlankText(note.text, 200);
        }

        function isSafetyContact(contact) {
          return hasExactFields(contact, ['section', 'name', 'phoneNumber', 'createdAt'])
            && contact.section == 'contacts'
            && isNonBlankText(contact.name, 40)
            && isNonBlankText(contact.phoneNumber, 30);
        }

        function isSafetyPlanItem(item) {
          return isDocumentId(itemId)
            && (isSafetyNote(item) || isSafetyContact(item))
            && item.createdAt is timestamp;
        }

        allow read, delete: if isOwner();
        allow create, update: if isOwner() && isSafetyPlanItem(request.resource.data);
      }
    }
  }
}
