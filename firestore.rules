rules_version = '2';

// Whatever no rule below allows is denied. Only the functions write a company's records, roles and verified identifiers.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function getMembership(companyId) {
      return get(/databases/$(database)/documents/memberships/$(companyId + '_' + request.auth.uid)).data;
    }

    function isMember(companyId) {
      return request.auth != null && getMembership(companyId).status == 'Active';
    }

    function isOwner(companyId) {
      return isMember(companyId) && getMembership(companyId).role == 'Owner';
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
    }

    function isDevice(device, userId, deviceId) {
      return device.keys().hasOnly(['id', 'userId', 'platform', 'token', 'language', 'mutedKinds', 'registeredAt'])
        && device.id == deviceId
        && device.userId == userId
        && device.platform in ['android', 'ios']
        && isText(device.token, 1, 1024)
        && device.language in ['en', 'hi']
        && device.mutedKinds.hasOnly([
          'PaymentReceived', 'ReminderFailed', 'PromiseMissed', 'ConnectorStale', 'BankDetailChanged'
        ])
        && isText(device.registeredAt, 24, 24);
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId) && changesOnly(['name']) && isText(request.resource.data.name, 0, 200);

      match /devices/{deviceId} {
        // An ID token outlives a deleted account by up to an hour.
        allow create, update: if isUser(userId)
          && isDevice(request.resource.data, userId, deviceId)
          && exists(/databases/$(database)/documents/users/$(userId));
        allow delete: if isUser(userId);
      }
    }

    match /memberships/{membershipId} {
      allow read: if isUser(resource.data.userId) || isOwner(resource.data.companyId);
    }

    match /companies/{companyId} {
      allow get: if isMember(companyId);
      allow update: if isOwner(companyId)
        && changesOnly(['name', 'taxId'])
        && isText(request.resource.data.name, 1, 200)
        && (request.resource.data.taxId == null || isText(request.resource.data.taxId, 1, 30));

      match /{collection}/{documentId} {
        allow read: if isMember(companyId) && collection in [
          'allocations', 'contacts', 'customerScores', 'customers', 'followupSteps', 'invoices', 'ledgerEntries',
          'notes', 'notifications', 'payments', 'reminders', 'singletons', 'templates'
        ];
      }
    }
  }
}
