rules_version = '2';

// Whatever is not allowed here is denied. The functions are not bound by these rules.
service cloud.firestore {
  match /databases/{database}/documents {

    // An ID token outlives its account by up to an hour, so the record decides.
    function isSignedIn() {
      return request.auth != null && !isDeleted(request.auth.uid);
    }

    function isDeleted(uid) {
      let user = /databases/$(database)/documents/users/$(uid);
      return exists(user) && get(user).data.deleted == true;
    }

    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid && isSignedIn();
    }

    function isStaff() {
      return isSignedIn()
        && get(/databases/$(database)/documents/roles/$(request.auth.uid)).data.staff == true;
    }

    function hasExactly(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    // Anyone

    match /stores/{id} {
      allow read: if true;
    }

    match /storeDirectory/{id} {
      allow read: if true;
    }

    // Staff. Shoppers get content through the list calls, which hide what is not theirs to see.

    match /{collection}/{id} {
      allow read: if collection in ['news', 'coupons', 'flyers', 'pushes'] && isStaff();
    }

    // The owner reads, and only the server writes

    match /{collection}/{uid} {
      allow get: if collection in ['users', 'mileBalances'] && isOwner(uid);
    }

    match /{collection}/{id} {
      allow read: if collection in [
          'cards', 'pointEntries', 'userCoupons',
          'stepDays', 'mileEntries', 'scratchPlays', 'checkIns'
        ]
        && isOwner(resource.data.userId);
    }

    // The owner reads and writes

    match /profiles/{uid} {
      allow get: if isOwner(uid);
      allow update: if isOwner(uid)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly([
          'familyName', 'givenName', 'postcode', 'prefecture', 'city', 'street',
          'phone', 'birthDate', 'gender', 'updatedAt'
        ])
        && isProfile(request.resource.data);

      // The same limits as profileSchema in domain/profile.ts.
      function isProfile(data) {
        return isText(data.familyName, 50)
          && isText(data.givenName, 50)
          && data.postcode.matches('[0-9]{7}')
          && isPrefecture(data.prefecture)
          && isText(data.city, 100)
          && isText(data.street, 200)
          && data.phone.matches('[0-9]{10,11}')
          && data.birthDate.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
          && isPastDay(data.birthDate.split('-'))
          && data.gender in ['female', 'male', 'other', 'unanswered']
          && data.updatedAt == request.time;
      }

      function isPastDay(parts) {
        let day = timestamp.date(int(parts[0]), int(parts[1]), int(parts[2]));
        let todayInJapan = (request.time + duration.value(9, 'h')).date();
        return day.year() >= 1900 && day.month() == int(parts[1]) && day < todayInJapan;
      }

      function isPrefecture(name) {
        return name in [
          '北海道', '青森県', '岩手県', '宮城県', '秋田県', '山形県', '福島県', '茨城県',
          '栃木県', '群馬県', '埼玉県', '千葉県', '東京都', '神奈川県', '新潟県', '富山県',
          '石川県', '福井県', '山梨県', '長野県', '岐阜県', '静岡県', '愛知県', '三重県',
          '滋賀県', '京都府', '大阪府', '兵庫県', '奈良県', '和歌山県', '鳥取県', '島根県',
          '岡山県', '広島県', '山口県', '徳島県', '香川県', '愛媛県', '高知県', '福岡県',
          '佐賀県', '長崎県', '熊本県', '大分県', '宮崎県', '鹿児島県', '沖縄県'
        ];
      }
    }

    match /myStores/{uid} {
      allow get, delete: if isOwner(uid);
      allow create, update: if isOwner(uid) && isMyStores(request.resource.data);

      function isMyStores(data) {
        return hasExactly(data, ['userId', 'storeIds', 'updatedAt'])
          && data.userId == uid
          && data.storeIds is list
          && areUpToFiveIds(data.storeIds)
          && data.updatedAt == request.time;
      }

      // Rules have no loops.
      function areUpToFiveIds(ids) {
        return ids.size() <= 5
          && ids.toSet().size() == ids.size()
          && isIdOrAbsent(ids, 0) && isIdOrAbsent(ids, 1) && isIdOrAbsent(ids, 2)
          && isIdOrAbsent(ids, 3) && isIdOrAbsent(ids, 4);
      }

      function isIdOrAbsent(ids, index) {
        return index >= ids.size() || ids[index].matches('[A-Za-z0-9][A-Za-z0-9_-]{0,63}');
      }
    }

    // The id is `<uid>_<token>`.
    match /pushDevices/{id} {
      allow read, delete: if isOwner(resource.data.userId);
      allow create, update: if isOwner(request.resource.data.userId)
        && isPushDevice(request.resource.data);

      function isPushDevice(data) {
        return hasExactly(data, ['userId', 'token', 'platform', 'prefsCoupon', 'prefsNews'])
          && data.token.matches('[!-~]{1,512}')
          && id == data.userId + '_' + data.token
          && data.platform in ['ios', 'android']
          && data.prefsCoupon is bool
          && data.prefsNews is bool;
      }
    }
  }
}
