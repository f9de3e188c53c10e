rules_version = '2';

// docs/data-and-permissions.md describes this file. A request that no rule allows is denied, and so
// is one whose condition reads a missing field or document. Limits mirror constants/limits.ts.
service cloud.firestore {
  match /databases/{database}/documents {

    // ---------- Documents ----------

    function getPath(collectionName, id) {
      return /databases/$(database)/documents/$(collectionName)/$(id);
    }

    function getData(collectionName, id) {
      return get(getPath(collectionName, id)).data;
    }

    // True if `parent` is not a tombstone and belongs to the school of the written document.
    function isValidParent(parent) {
      return !parent.deleted
        && parent.schoolId == request.resource.data.schoolId;
    }

    // ---------- Access ----------

    function isCaller(userId) {
      return request.auth.uid == userId;
    }

    function getMembership() {
      return getData('memberships', request.auth.uid);
    }

    function hasRole(schoolId, roles) {
      let membership = getMembership();
      return membership.status == 'active'
        && membership.schoolId == schoolId
        && membership.role in roles;
    }

    function isMember(schoolId) {
      return hasRole(schoolId, ['admin', 'teacher', 'staff']);
    }

    function isTeacher(schoolId) {
      return hasRole(schoolId, ['admin', 'teacher']);
    }

    function isAdmin(schoolId) {
      return hasRole(schoolId, ['admin']);
    }

    function isSubscriptionActive(schoolId) {
      let school = getData('schools', schoolId);
      return school.subscriptionStatus == 'active'
        && request.time < school.subscriptionEndsAt;
    }

    function canWriteAsTeacher(schoolId) {
      return isTeacher(schoolId)
        && isSubscriptionActive(schoolId);
    }

    function canWriteAsAdmin(schoolId) {
      return isAdmin(schoolId)
        && isSubscriptionActive(schoolId);
    }

    function canWriteAsAuthor(data) {
      return canWriteAsTeacher(data.schoolId)
        && isCaller(data.authorId);
    }

    function isTaughtByCaller(studentOrClass) {
      return isCaller(studentOrClass.ownerTeacherId)
        || request.auth.uid in studentOrClass.coTeacherIds;
    }

    // An assignment is kept while its student is archived, but grants nothing.
    function isAssignedToCaller(studentId) {
      return studentId in getData('staff', getMembership().staffId).studentIds
        && !getData('students', studentId).archived;
    }

    // ---------- Field types ----------

    // size() counts UTF-16 code units, as String.length does in JavaScript.
    function isText(value, maxLength) {
      return value is string
        && value.size() <= maxLength;
    }

    function isShortText(value) {
      return isText(value, 120);
    }

    function isMediumText(value) {
      return isText(value, 2000);
    }

    function isLongText(value) {
      return isText(value, 20000);
    }

    function isName(value) {
      return isShortText(value)
        && value != '';
    }

    function isIntegerInRange(value, minimum, maximum) {
      return value is int
        && value >= minimum
        && value <= maximum;
    }

    function isGrade(value) {
      return isIntegerInRange(value, 0, 12);
    }

    function isLevel(value) {
      return isIntegerInRange(value, 0, 4);
    }

    function isPeriodNumber(value) {
      return isIntegerInRange(value, 1, 10);
    }

    function isLocationType(value) {
      return value in ['inclusive', 'special'];
    }

    function isDate(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isClockTime(value) {
      return value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    function hasDateRange(data) {
      return isDate(data.startDate)
        && isDate(data.endDate)
        && data.startDate <= data.endDate;
    }

    function hasPeriodSpan(data) {
      return isPeriodNumber(data.number)
        && isClockTime(data.start)
        && isClockTime(data.end)
        && data.start < data.end;
    }

    // Excludes `_`, the separator of derived ids, so that a random id cannot occupy a derived one.
    function isRandomId(value) {
      return value.matches('[A-Za-z0-9-]{1,128}');
    }

    // Rules have no loops, so the elements are matched as one string. Splitting that string again
    // detects elements that are not strings or that contain the separator.
    function isIdList(value, maxCount) {
      return value == []
        || (value.size() <= maxCount
          && value.join(',').matches('[A-Za-z0-9-]{1,128}(,[A-Za-z0-9-]{1,128})*')
          && value.join(',').split(',') == value);
    }

    // ---------- Metadata ----------

    // Writing over a tombstone counts as a creation.
    function isCreation() {
      return resource == null
        || resource.data.deleted;
    }

    // True if the write preserves `fields` of the stored document or tombstone, if there is one.
    function preservesFields(fields) {
      return resource == null
        || !request.resource.data.diff(resource.data).affectedKeys().hasAny(fields);
    }

    // An unchanged reference is not looked up, so deleting its target does not block queued edits.
    function isUnchanged(field) {
      return !isCreation()
        && request.resource.data[field] == resource.data[field];
    }

    // Compares milliseconds, because clients drop the microseconds of a server timestamp.
    function isImmutableTimestamp(field) {
      return request.resource.data[field] is timestamp
        && (isCreation()
          || request.resource.data[field].toMillis() == resource.data[field].toMillis());
    }

    function hasExactKeys(data, keys) {
      return data.keys().toSet() == keys.toSet();
    }

    function isSchoolDocument(data, fields) {
      return hasExactKeys(data, fields.concat(['schoolId', 'updatedAt', 'deleted']))
        && data.updatedAt == request.time
        && preservesFields(['schoolId']);
    }

    function isLiveDocument(data, fields) {
      return data.deleted == false
        && isSchoolDocument(data, fields);
    }

    function isTombstone(data, fields) {
      return data.deleted == true
        && isSchoolDocument(data, fields);
    }

    // Mirrors getNextRevision in lib/documents/metadata.ts.
    function isNextRevision(data) {
      let editId = data.editIds[data.editIds.size() - 1];
      let editIds = resource == null ? [editId] : resource.data.editIds.concat([editId]);
      return data.version == (isCreation() ? 1 : resource.data.version + 1)
        && isText(editId, 128)
        && data.editIds == (editIds.size() > 20 ? editIds[1:21] : editIds);
    }

    function isVersionedTombstone(data, fields) {
      return isTombstone(data, fields.concat(['version', 'editIds']))
        && resource != null
        && isNextRevision(data);
    }

    // True if the same commit creates the parent or increments its version.
    function isWrittenWithParent(collectionName, id) {
      let parentPath = getPath(collectionName, id);
      let parent = getAfter(parentPath).data;
      return isValidParent(parent)
        && (!exists(parentPath)
          || get(parentPath).data.deleted
          || parent.version == get(parentPath).data.version + 1);
    }

    // A transaction reads a document before creating it.
    match /{collectionName}/{id} {
      allow get: if resource == null
        && collectionName in [
          'semesters', 'periodTimes', 'bellSchedules', 'calendarDays', 'schoolClasses', 'students',
          'staff', 'timetables', 'slots', 'goals', 'goalEvaluations', 'lessonPlans', 'lessonLogs',
          'records', 'attachmentChunks', 'announcements'
        ]
        && isTeacher(getMembership().schoolId);
    }

    // ---------- School and members ----------

    match /schools/{id} {
      function isValidSchool(data) {
        return isLiveDocument(data, [
            'version', 'editIds', 'name', 'timeZone', 'subscriptionCode', 'subscriptionStatus',
            'subscriptionEndsAt', 'seatLimit', 'seatCount', 'createdAt'
          ])
          && isNextRevision(data)
          && isName(data.name)
          && data.timeZone.matches('[A-Za-z0-9_+/-]{1,64}')
          && preservesFields(['subscriptionCode', 'subscriptionStatus', 'seatLimit', 'seatCount'])
          && isImmutableTimestamp('subscriptionEndsAt')
          && isImmutableTimestamp('createdAt');
      }

      allow get: if isMember(id);
      allow update: if canWriteAsAdmin(id)
        && isValidSchool(request.resource.data);
    }

    match /memberships/{userId} {
      allow get: if isCaller(userId);
      allow read: if isMember(resource.data.schoolId);
    }

    match /formerMembers/{id} {
      allow read: if isMember(resource.data.schoolId);
    }

    match /inviteCodes/{code} {
      allow read: if isAdmin(resource.data.schoolId);
    }

    // ---------- Calendar ----------

    match /semesters/{id} {
      function isValidSemester(data) {
        return isLiveDocument(data, ['version', 'editIds', 'name', 'startDate', 'endDate', 'active'])
          && isNextRevision(data)
          && isRandomId(id)
          && isName(data.name)
          && hasDateRange(data)
          && data.active == (isCreation() ? false : resource.data.active);
      }

      allow read: if isMember(resource.data.schoolId);
      allow create, update: if canWriteAsAdmin(request.resource.data.schoolId)
        && isValidSemester(request.resource.data);
    }

    match /periodTimes/{id} {
      function isValidPeriodTime(data) {
        return isLiveDocument(data, ['semesterId', 'number', 'start', 'end', 'label'])
          && id == data.semesterId + '_' + string(data.number)
          && hasPeriodSpan(data)
          && isShortText(data.label);
      }

      function isPeriodTimeTombstone(data) {
        return isTombstone(data, ['semesterId'])
          && id.matches(data.semesterId + '_([1-9]|10)');
      }

      allow read: if isMember(resource.data.schoolId);
      allow create, update: if canWriteAsAdmin(request.resource.data.schoolId)
        && isWrittenWithParent('semesters', request.resource.data.semesterId)
        && (isValidPeriodTime(request.resource.data)
          || isPeriodTimeTombstone(request.resource.data));
    }

    match /bellSchedules/{id} {
      function isValidPeriodAt(periods, index) {
        return index >= periods.size()
          || (periods[index].size() == 3
            && hasPeriodSpan(periods[index]));
      }

      function isPeriodList(periods) {
        return periods is list
          && periods.size() <= 10
          && isValidPeriodAt(periods, 0) && isValidPeriodAt(periods, 1)
          && isValidPeriodAt(periods, 2) && isValidPeriodAt(periods, 3)
          && isValidPeriodAt(periods, 4) && isValidPeriodAt(periods, 5)
          && isValidPeriodAt(periods, 6) && isValidPeriodAt(periods, 7)
          && isValidPeriodAt(periods, 8) && isValidPeriodAt(periods, 9);
      }

      function isValidBellSchedule(data) {
        return isLiveDocument(data, [
            'semesterId', 'name', 'grades', 'weekdays', 'everyday', 'periods'
          ])
          && isName(data.name)
          && data.grades.hasOnly([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12])
          && data.grades.size() <= 13
          && data.weekdays.hasOnly([1, 2, 3, 4, 5])
          && data.weekdays.size() <= 5
          && data.everyday is bool
          && isPeriodList(data.periods);
      }

      allow read: if isMember(resource.data.schoolId);
      allow create, update: if canWriteAsAdmin(request.resource.data.schoolId)
        && isWrittenWithParent('semesters', request.resource.data.semesterId)
        && isRandomId(id)
        && preservesFields(['semesterId'])
        && (isValidBellSchedule(request.resource.data)
          || isTombstone(request.resource.data, ['semesterId']));
    }

    match /calendarDays/{id} {
      function hasValidBellSchedule(data) {
        let bellSchedule = getData('bellSchedules', data.bellScheduleId);
        return isValidParent(bellSchedule)
          && bellSchedule.semesterId == data.semesterId;
      }

      function isValidCalendarDay(data) {
        return isLiveDocument(data, [
            'version', 'editIds', 'semesterId', 'startDate', 'endDate', 'bellScheduleId', 'name'
          ])
          && isNextRevision(data)
          && isRandomId(id)
          && (isUnchanged('semesterId')
            || isValidParent(getData('semesters', data.semesterId)))
          && hasDateRange(data)
          && (data.bellScheduleId == null
            || isUnchanged('bellScheduleId')
            || hasValidBellSchedule(data))
          && (data.bellScheduleId == null ? isName(data.name) : isShortText(data.name));
      }

      allow read: if isMember(resource.data.schoolId);
      allow create, update: if canWriteAsAdmin(request.resource.data.schoolId)
        && preservesFields(['semesterId'])
        && (isValidCalendarDay(request.resource.data)
          || isVersionedTombstone(request.resource.data, ['semesterId']));
    }

    // ---------- Classes, students and staff ----------

    function hasValidOwner(data) {
      return data.ownerTeacherId == (isCreation() ? request.auth.uid : resource.data.ownerTeacherId);
    }

    // The owner and the co-teachers write the document; only the owner changes `coTeacherIds`.
    function hasValidTeachers(data) {
      return hasValidOwner(data)
        && isIdList(data.coTeacherIds, 20)
        && isTaughtByCaller(data)
        && (isCaller(data.ownerTeacherId)
          || isUnchanged('coTeacherIds'));
    }

    match /schoolClasses/{id} {
      function isValidClass(data) {
        return isLiveDocument(data, [
            'version', 'editIds', 'ownerTeacherId', 'coTeacherIds', 'name', 'kind', 'grade'
          ])
          && isNextRevision(data)
          && isRandomId(id)
          && isName(data.name)
          && isLocationType(data.kind)
          && isGrade(data.grade);
      }

      allow read: if isMember(resource.data.schoolId);
      allow create, update: if canWriteAsTeacher(request.resource.data.schoolId)
        && hasValidTeachers(request.resource.data)
        && isValidClass(request.resource.data);
    }

    match /students/{id} {
      function isClassOfKind(classId, kind) {
        let schoolClass = getData('schoolClasses', classId);
        return isValidParent(schoolClass)
          && schoolClass.kind == kind;
      }

      function hasValidClass(data, field, kind) {
        return data[field] == null
          || isUnchanged(field)
          || isClassOfKind(data[field], kind);
      }

      function isValidStudent(data) {
        return isLiveDocument(data, [
            'version', 'editIds', 'ownerTeacherId', 'coTeacherIds', 'name', 'grade',
            'inclusiveClassId', 'specialClassId', 'category', 'archived'
          ])
          && isNextRevision(data)
          && isRandomId(id)
          && isName(data.name)
          && isGrade(data.grade)
          && hasValidClass(data, 'inclusiveClassId', 'inclusive')
          && hasValidClass(data, 'specialClassId', 'special')
          && isShortText(data.category)
          && data.archived is bool;
      }

      allow read: if isTeacher(resource.data.schoolId);
      allow get: if isMember(resource.data.schoolId)
        && isAssignedToCaller(id);
      allow create, update: if canWriteAsTeacher(request.resource.data.schoolId)
        && hasValidTeachers(request.resource.data)
        && isValidStudent(request.resource.data);
    }

    match /staff/{id} {
      // `membershipId` and `studentIds` grant access, so only the server changes them.
      function isValidStaff(data) {
        return isLiveDocument(data, [
            'version', 'editIds', 'ownerTeacherId', 'name', 'membershipId', 'studentIds'
          ])
          && isNextRevision(data)
          && isRandomId(id)
          && hasValidOwner(data)
          && isName(data.name)
          && data.membershipId == (isCreation() ? null : resource.data.membershipId)
          && data.studentIds == (isCreation() ? [] : resource.data.studentIds);
      }

      allow read: if isMember(resource.data.schoolId);
      allow create, update: if canWriteAsTeacher(request.resource.data.schoolId)
        && isCaller(request.resource.data.ownerTeacherId)
        && isValidStaff(request.resource.data);
    }

    // ---------- Timetables ----------

    function canReadTimetable(data) {
      return isTeacher(data.schoolId)
        || (isMember(data.schoolId)
          && (data.ownerType == 'class'
            || isAssignedToCaller(data.ownerId)));
    }

    function canWriteTimetable(data) {
      let collectionNames = { 'class': 'schoolClasses', 'student': 'students' };
      let studentOrClass = getData(collectionNames[data.ownerType], data.ownerId);
      return canWriteAsTeacher(data.schoolId)
        && isValidParent(studentOrClass)
        && isTaughtByCaller(studentOrClass);
    }

    function getTimetableId(data) {
      return data.semesterId + '_' + data.ownerType + '_' + data.ownerId;
    }

    match /timetables/{id} {
      function isValidTimetable(data) {
        return isLiveDocument(data, [
            'version', 'editIds', 'semesterId', 'ownerType', 'ownerId', 'updatedBy'
          ])
          && isNextRevision(data)
          && id == getTimetableId(data)
          && (isUnchanged('semesterId')
            || isValidParent(getData('semesters', data.semesterId)))
          && isCaller(data.updatedBy);
      }

      allow read: if canReadTimetable(resource.data);
      allow create, update: if canWriteTimetable(request.resource.data)
        && isValidTimetable(request.resource.data);
    }

    match /slots/{id} {
      function getSlotId(data) {
        let cellId = data.timetableId + '_' + string(data.weekday) + '_' + string(data.period);
        return data.ownerType == 'student' ? cellId + '_' + data.location : cellId;
      }

      function isInheritedSlot(data) {
        return data.inherited == true
          && data.ownerType == 'student'
          && data.subject == ''
          && data.room == ''
          && data.teacherId == null;
      }

      function isValidSlot(data) {
        return isLiveDocument(data, [
            'timetableId', 'semesterId', 'ownerType', 'ownerId', 'weekday', 'period', 'location',
            'inherited', 'subject', 'room', 'teacherId', 'staffIds', 'note'
          ])
          && id == getSlotId(data)
          && isIntegerInRange(data.weekday, 1, 5)
          && isPeriodNumber(data.period)
          && (isUnchanged('period')
            || isValidParent(getData('periodTimes', data.semesterId + '_' + string(data.period))))
          && isLocationType(data.location)
          && (data.inherited == false
            || isInheritedSlot(data))
          && isShortText(data.subject)
          && isShortText(data.room)
          && (data.teacherId == null
            || isRandomId(data.teacherId))
          && isIdList(data.staffIds, 10)
          && isMediumText(data.note);
      }

      function isSlotTombstone(data) {
        return isTombstone(data, ['timetableId', 'semesterId', 'ownerType', 'ownerId'])
          && id.matches(data.timetableId + '_[1-5]_([1-9]|10)(_inclusive|_special)?');
      }

      allow read: if canReadTimetable(resource.data);
      allow read: if isMember(resource.data.schoolId)
        && getMembership().staffId in resource.data.staffIds;
      allow create, update: if canWriteTimetable(request.resource.data)
        && request.resource.data.timetableId == getTimetableId(request.resource.data)
        && isWrittenWithParent('timetables', request.resource.data.timetableId)
        && (isValidSlot(request.resource.data)
          || isSlotTombstone(request.resource.data));
    }

    // ---------- Goals, lessons and records ----------

    match /goals/{id} {
      function isBaseline(baseline) {
        return hasExactKeys(baseline, ['date', 'level'])
          && isDate(baseline.date)
          && isLevel(baseline.level);
      }

      function isLevelLabelList(labels) {
        return labels is list
          && labels.size() == 5
          && isShortText(labels[0]) && isShortText(labels[1]) && isShortText(labels[2])
          && isShortText(labels[3]) && isShortText(labels[4]);
      }

      function isTeachingChange(change) {
        return change.size() == 2
          && isDate(change.date)
          && isMediumText(change.note);
      }

      function isValidChangeAt(changes, index) {
        return index >= changes.size()
          || isTeachingChange(changes[index]);
      }

      // Validating 20 elements exceeds the limit of 1,000 expressions per write. Stored elements
      // were validated when they were added, so only the new ones are, at most 5 per write.
      function isTeachingChangeList(changes) {
        let addedChanges = changes.removeAll(isCreation() ? [] : resource.data.teachingChanges);
        return changes.size() <= 20
          && addedChanges.size() <= 5
          && isValidChangeAt(addedChanges, 0) && isValidChangeAt(addedChanges, 1)
          && isValidChangeAt(addedChanges, 2) && isValidChangeAt(addedChanges, 3)
          && isValidChangeAt(addedChanges, 4);
      }

      function isValidGoal(data) {
        return isLiveDocument(data, [
            'version', 'editIds', 'studentId', 'text', 'area', 'targetDate', 'status',
            'achievedDate', 'baseline', 'levelLabels', 'teachingChanges', 'createdAt'
          ])
          && isNextRevision(data)
          && isRandomId(id)
          && isMediumText(data.text)
          && data.text != ''
          && data.area in [
            'academic', 'communication', 'social', 'behavior', 'dailyLiving', 'motor', 'other'
          ]
          && isDate(data.targetDate)
          && data.status in ['active', 'achieved', 'dropped']
          && (data.status == 'achieved' ? isDate(data.achievedDate) : data.achievedDate == null)
          && (data.baseline == null
            || isBaseline(data.baseline))
          && (data.levelLabels == null
            || isLevelLabelList(data.levelLabels))
          && isTeachingChangeList(data.teachingChanges)
          && isImmutableTimestamp('createdAt');
      }

      function canWriteGoal(data) {
        let student = getData('students', data.studentId);
        return canWriteAsTeacher(data.schoolId)
          && isValidParent(student)
          && isTaughtByCaller(student);
      }

      allow read: if isTeacher(resource.data.schoolId);
      allow create, update: if canWriteGoal(request.resource.data)
        && preservesFields(['studentId'])
        && isValidGoal(request.resource.data);
    }

    match /goalEvaluations/{id} {
      function hasValidGoal(data) {
        let goal = getData('goals', data.goalId);
        return isValidParent(goal)
          && goal.studentId == data.studentId;
      }

      function isStandaloneEvaluation(data) {
        return isRandomId(id)
          && data.subject == '';
      }

      function isLessonEvaluation(data) {
        return id == [data.goalId, data.date, string(data.period), data.authorId].join('_')
          && isPeriodNumber(data.period)
          && isShortText(data.subject);
      }

      function isValidEvaluation(data) {
        return isLiveDocument(data, [
            'version', 'editIds', 'goalId', 'studentId', 'date', 'level', 'comment', 'period',
            'subject', 'authorId', 'createdAt'
          ])
          && isNextRevision(data)
          && (data.period == null ? isStandaloneEvaluation(data) : isLessonEvaluation(data))
          && (isUnchanged('goalId')
            || hasValidGoal(data))
          && isDate(data.date)
          && isLevel(data.level)
          && isMediumText(data.comment)
          && data.createdAt is timestamp;
      }

      allow read: if isTeacher(resource.data.schoolId);
      allow create, update: if canWriteAsAuthor(request.resource.data)
        && preservesFields(['goalId', 'studentId', 'authorId'])
        && (isValidEvaluation(request.resource.data)
          || isVersionedTombstone(request.resource.data, ['goalId', 'studentId', 'authorId']));
    }

    match /lessonPlans/{id} {
      function isValidLessonPlan(data) {
        return isLiveDocument(data, [
            'version', 'editIds', 'date', 'period', 'slotId', 'lessonSubject', 'subject',
            'studentIds', 'goalIds', 'activities', 'materials', 'evaluation', 'authorId'
          ])
          && isNextRevision(data)
          && isRandomId(id)
          && isDate(data.date)
          && (data.period == null
            || isPeriodNumber(data.period))
          && (data.slotId == null
            || data.slotId.matches('[A-Za-z0-9_-]{1,300}'))
          && isShortText(data.lessonSubject)
          && isShortText(data.subject)
          && isIdList(data.studentIds, 40)
          && isIdList(data.goalIds, 120)
          && isLongText(data.activities)
          && isLongText(data.materials)
          && isLongText(data.evaluation);
      }

      allow read: if isTeacher(resource.data.schoolId);
      allow create, update: if canWriteAsAuthor(request.resource.data)
        && preservesFields(['authorId'])
        && (isValidLessonPlan(request.resource.data)
          || isVersionedTombstone(request.resource.data, ['authorId']));
    }

    match /lessonLogs/{id} {
      function isValidLessonLog(data) {
        return isLiveDocument(data, [
            'version', 'editIds', 'date', 'period', 'subject', 'studentIds', 'absentStudentIds',
            'taught', 'reflection', 'authorId'
          ])
          && isNextRevision(data)
          && isRandomId(id)
          && isDate(data.date)
          && isPeriodNumber(data.period)
          && isShortText(data.subject)
          && isIdList(data.studentIds, 40)
          && isIdList(data.absentStudentIds, 40)
          && data.taught is bool
          && isLongText(data.reflection);
      }

      allow read: if isTeacher(resource.data.schoolId);
      allow create, update: if canWriteAsAuthor(request.resource.data)
        && preservesFields(['authorId'])
        && (isValidLessonLog(request.resource.data)
          || isVersionedTombstone(request.resource.data, ['authorId']));
    }

    function isAttachmentByteCount(value) {
      return isIntegerInRange(value, 0, 10 * 1024 * 1024);
    }

    match /records/{id} {
      function isAttachment(attachment) {
        return hasExactKeys(attachment, ['id', 'kind', 'name', 'mimeType', 'byteCount'])
          && isRandomId(attachment.id)
          && attachment.kind in ['photo', 'document']
          && isText(attachment.name, 255)
          && isText(attachment.mimeType, 255)
          && isAttachmentByteCount(attachment.byteCount);
      }

      function isValidRecord(data) {
        return isLiveDocument(data, [
            'version', 'editIds', 'studentId', 'date', 'category', 'text', 'attachment', 'authorId',
            'createdAt'
          ])
          && isNextRevision(data)
          && isRandomId(id)
          && (isUnchanged('studentId')
            || isValidParent(getData('students', data.studentId)))
          && isDate(data.date)
          && data.category in ['behavior', 'academic', 'dailyLiving', 'communication', 'other']
          && isLongText(data.text)
          && (data.attachment == null
            || isAttachment(data.attachment))
          && isImmutableTimestamp('createdAt');
      }

      allow read: if isTeacher(resource.data.schoolId);
      allow create, update: if canWriteAsAuthor(request.resource.data)
        && preservesFields(['studentId', 'authorId'])
        && (isValidRecord(request.resource.data)
          || isVersionedTombstone(request.resource.data, ['studentId', 'authorId']));
    }

    match /attachmentChunks/{id} {
      function isValidChunk(data) {
        let maxChunkBytes = 700000;
        return hasExactKeys(data, [
            'schoolId', 'updatedAt', 'recordId', 'attachmentId', 'index', 'bytes', 'authorId'
          ])
          && data.updatedAt == request.time
          && id == data.attachmentId + '_' + string(data.index)
          && isRandomId(data.recordId)
          && isRandomId(data.attachmentId)
          && data.index >= 0
          && data.bytes is bytes
          && data.bytes.size() <= maxChunkBytes
          && isAttachmentByteCount(data.index * maxChunkBytes + data.bytes.size());
      }

      function isReferencedByRecord(chunk) {
        return exists(getPath('records', chunk.recordId))
          && getData('records', chunk.recordId).get('attachment', null) != null
          && getData('records', chunk.recordId).attachment.id == chunk.attachmentId;
      }

      allow get: if isTeacher(resource.data.schoolId);
      allow create, update: if canWriteAsAuthor(request.resource.data)
        && preservesFields(['schoolId', 'authorId', 'recordId'])
        && isValidChunk(request.resource.data);
      // Needs no write access, because losing it is the usual reason to roll back an upload.
      allow delete: if isCaller(resource.data.authorId)
        && !isReferencedByRecord(resource.data);
      // Makes a replayed deletion, or the clean-up of an interrupted upload, a no-op.
      allow delete: if resource == null
        && isTeacher(getMembership().schoolId);
    }

    // ---------- Announcements and preferences ----------

    match /announcements/{id} {
      function isValidAnnouncement(data) {
        return isLiveDocument(data, [
            'version', 'editIds', 'title', 'body', 'notify', 'sendEmail', 'emailStatus', 'pinned',
            'visibleUntil', 'authorId', 'createdAt', 'editedAt'
          ])
          && isNextRevision(data)
          && isRandomId(id)
          && isName(data.title)
          && isLongText(data.body)
          && data.notify is bool
          && data.sendEmail is bool
          && data.emailStatus == (isCreation() ? null : resource.data.emailStatus)
          && data.pinned is bool
          && (data.visibleUntil == null
            || isDate(data.visibleUntil))
          && isImmutableTimestamp('createdAt')
          && (data.editedAt == null
            || data.editedAt is timestamp);
      }

      allow read: if isMember(resource.data.schoolId);
      allow create, update: if canWriteAsAdmin(request.resource.data.schoolId)
        && isCaller(request.resource.data.authorId)
        && preservesFields(['authorId'])
        && (isValidAnnouncement(request.resource.data)
          || isVersionedTombstone(request.resource.data, ['authorId']));
    }

    match /announcementReads/{id} {
      // The announcement may be a tombstone: it can be withdrawn while the read is queued.
      function isValidAnnouncementRead(data) {
        return isLiveDocument(data, ['version', 'editIds', 'announcementId', 'userId'])
          && isNextRevision(data)
          && id == data.announcementId + '_' + data.userId
          && getData('announcements', data.announcementId).schoolId == data.schoolId;
      }

      // The absence of a read is private too: it shows that a member has not read the announcement.
      allow get: if resource == null
        && isCaller(id.split('_')[1]);
      allow read: if isAdmin(resource.data.schoolId);
      allow read: if isMember(resource.data.schoolId)
        && isCaller(resource.data.userId);
      allow create, update: if isMember(request.resource.data.schoolId)
        && isCaller(request.resource.data.userId)
        && isValidAnnouncementRead(request.resource.data);
    }

    match /notificationPrefs/{userId} {
      // Only the server sets `pushToken`, because no two accounts may hold the same one.
      function isValidNotificationPref(data) {
        return hasExactKeys(data, [
            'updatedAt', 'deleted', 'version', 'editIds', 'userId', 'classStart', 'leadMinutes',
            'changes', 'announcements', 'pushToken'
          ])
          && data.updatedAt == request.time
          && data.deleted == false
          && isNextRevision(data)
          && data.userId == userId
          && data.classStart is bool
          && data.leadMinutes in [5, 10, 15]
          && data.changes is bool
          && data.announcements is bool
          && data.pushToken == (isCreation() ? null : resource.data.pushToken);
      }

      allow get: if isCaller(userId);
      allow create, update: if isCaller(userId)
        && isValidNotificationPref(request.resource.data);
    }
  }
}
