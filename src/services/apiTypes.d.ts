export interface paths {
    "/opportunities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the open opportunities that have not ended */
        get: operations["listOpportunities"];
        put?: never;
        /** Create an opportunity as a draft or open (admins) */
        post: operations["createOpportunity"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/opportunities/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an opportunity with the viewer's qualification and application */
        get: operations["getOpportunity"];
        put?: never;
        post?: never;
        /** Delete a draft (admins) */
        delete: operations["deleteOpportunity"];
        options?: never;
        head?: never;
        /** Edit, publish or close an opportunity (admins) */
        patch: operations["updateOpportunity"];
        trace?: never;
    };
    "/companies/{id}/opportunities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a company's opportunities of any status (admins) */
        get: operations["listCompanyOpportunities"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/time-zone": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the IANA time zone at a coordinate */
        get: operations["getTimeZone"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the database answers */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create an account and sign in */
        post: operations["signUp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign in */
        post: operations["signIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke the bearer token and its push token */
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/forgot-password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mail a password reset code, if the address has an account */
        post: operations["requestPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/reset-password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Set a new password with a mailed code, revoke every token and sign in */
        post: operations["resetPassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Change the password and revoke the other tokens */
        put: operations["changePassword"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the signed-in account and the companies that it administers */
        get: operations["getAccount"];
        put?: never;
        post?: never;
        /** Delete the account and its records; 409 for a company's sole owner */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        /** Update the profile and settings */
        patch: operations["updateAccount"];
        trace?: never;
    };
    "/users": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search users by name or by a whole email address */
        get: operations["searchUsers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a profile with the details that the caller may see */
        get: operations["getProfile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/certifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add a certification and, optionally, the catalog entries below it */
        post: operations["createCertification"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/certifications/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a certification and its card file */
        delete: operations["deleteCertification"];
        options?: never;
        head?: never;
        /** Edit a certification, which clears its verifications */
        patch: operations["updateCertification"];
        trace?: never;
    };
    "/users/{id}/evaluations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a worker's evaluations, as that worker or an admin of an active roster */
        get: operations["listEvaluations"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/evaluations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add an uploaded document as an evaluation */
        post: operations["createEvaluation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/evaluations/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete an evaluation and its file */
        delete: operations["deleteEvaluation"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/files": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Upload a document, photo or video, to be attached to a record within 24 hours */
        post: operations["uploadFile"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/files/{key}/thumbnail": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Upload a frame of your video as its thumbnail */
        put: operations["setVideoThumbnail"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/files/{key}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read a file, a byte range of it or its thumbnail */
        get: operations["downloadFile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create a company or agency and become its owner */
        post: operations["createCompany"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a company with its gallery */
        get: operations["getCompany"];
        put?: never;
        post?: never;
        /** Delete a company with its roster, opportunities, posts and files */
        delete: operations["deleteCompany"];
        options?: never;
        head?: never;
        /** Update a company's details and logo */
        patch: operations["updateCompany"];
        trace?: never;
    };
    "/companies/{id}/media": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add an uploaded photo or video to the gallery */
        post: operations["addCompanyMedia"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}/media/{mediaId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove a gallery item and its file */
        delete: operations["removeCompanyMedia"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}/admins": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the owner and the admins */
        get: operations["listCompanyAdmins"];
        put?: never;
        /** Make an existing account an admin */
        post: operations["addCompanyAdmin"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}/admins/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove an admin, or step down as one */
        delete: operations["removeCompanyAdmin"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}/owner": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Transfer ownership to another admin */
        put: operations["transferOwnership"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/memberships": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List your active memberships, invites and join requests */
        get: operations["listMemberships"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/memberships/{id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept an invite */
        post: operations["acceptInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/memberships/{id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decline an invite */
        post: operations["declineInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/memberships/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a member of a roster that you administer */
        get: operations["getRosterMember"];
        put?: never;
        post?: never;
        /** Leave a roster or, as an admin, remove a member, an invite or a join request */
        delete: operations["endMembership"];
        options?: never;
        head?: never;
        /** Set your positions of interest and phone sharing */
        patch: operations["updateMembership"];
        trace?: never;
    };
    "/companies/{id}/invites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Invite or re-invite a user or an email address */
        post: operations["inviteWorker"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}/roster": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List members by name, with their availability on the given dates (default today) */
        get: operations["listRoster"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/availability": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get your marked and assigned dates, by default 600 days from 45 days ago */
        get: operations["getAvailability"];
        /** Mark dates; a null state clears a date */
        put: operations["setAvailability"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}/roster-imports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Preview a CSV file or a pasted list of addresses, or invite its new rows */
        post: operations["importRoster"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}/roster-export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the roster with certification expiry dates as CSV */
        get: operations["exportRoster"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}/join-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the company's join code and link; both are null while switched off */
        get: operations["getJoinCode"];
        put?: never;
        /** Create a join code that replaces the previous one */
        post: operations["rotateJoinCode"];
        /** Switch the join code off */
        delete: operations["disableJoinCode"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/join-codes/{code}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the company that a join code belongs to */
        get: operations["getCompanyByJoinCode"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/join-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Ask to join a roster with its join code */
        post: operations["createJoinRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/memberships/{id}/approve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Approve a join request */
        post: operations["approveJoinRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}/readiness": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the members whose annual certifications or availability need attention */
        get: operations["getReadiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}/readiness/reminders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Remind every member who has a readiness issue, at most once a day */
        post: operations["remindMembers"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}/verifications/{certificationId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Mark an active member's certification as verified */
        put: operations["verifyCertification"];
        post?: never;
        /** Remove the company's verification of a certification */
        delete: operations["deleteVerification"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/checklist": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the steps that make a worker eligible for offers */
        get: operations["getWorkerChecklist"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}/checklist": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a new company's first steps */
        get: operations["getCompanyChecklist"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/applications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the signed-in user's applications, newest first */
        get: operations["listOwnApplications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/opportunities/{id}/applications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the applicants of an opportunity, newest first (admins) */
        get: operations["listApplicants"];
        put?: never;
        /** Mark interest in an opportunity or apply to it */
        post: operations["submitApplication"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/applications/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change whether an application shares the phone number */
        patch: operations["updateApplication"];
        trace?: never;
    };
    "/applications/{id}/withdraw": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Withdraw an application */
        post: operations["withdrawApplication"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/applications/{id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept an applicant of a non-urgent opportunity (admins) */
        post: operations["acceptApplication"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/applications/{id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decline an applicant (admins) */
        post: operations["declineApplication"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/opportunities/{id}/candidates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the active members with their eligibility for an offer */
        get: operations["listCandidates"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/opportunities/{id}/offers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the offers of an opportunity with its progress per position */
        get: operations["listOpportunityOffers"];
        put?: never;
        /** Send offers to all of the members, or to none when one is not eligible */
        post: operations["sendOffers"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/offers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the offers that wait for my answer */
        get: operations["listPendingOffers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offers/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an offer, as its worker or an admin of its company */
        get: operations["getOffer"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offers/{id}/seen": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record that the worker opened the offer */
        post: operations["markOfferSeen"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offers/{id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept an offer */
        post: operations["acceptOffer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offers/{id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decline an offer */
        post: operations["declineOffer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offers/{id}/withdraw": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Withdraw from an accepted offer before check-in */
        post: operations["withdrawOffer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offers/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel a pending offer, or an accepted one before check-in, as an admin */
        post: operations["cancelOffer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/offers/{id}/recorded-answer": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record an answer that the worker gave by phone, as an admin */
        post: operations["recordOfferAnswer"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}/callout-defaults": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the terms that a new callout starts with */
        get: operations["getCalloutDefaults"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}/callout-proposals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Propose members and alternatives for each position, without storing anything */
        post: operations["createProposal"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/callouts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create an urgent opportunity and send its offers in one transaction */
        post: operations["createCallout"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}/crews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the named crews and whether each can go on the given dates */
        get: operations["listCrews"];
        put?: never;
        /** Create a named crew */
        post: operations["createCrew"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/crews/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a crew with each member's position and eligibility on the given dates */
        get: operations["getCrew"];
        put?: never;
        post?: never;
        /** Delete a crew; its members stay on the roster */
        delete: operations["deleteCrew"];
        options?: never;
        head?: never;
        /** Change a crew's name, positions or members */
        patch: operations["updateCrew"];
        trace?: never;
    };
    "/me/assignments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the upcoming and running assignments of the signed-in user */
        get: operations["listOwnAssignments"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assignments/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an own assignment by the id of its offer */
        get: operations["getAssignment"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assignments/{id}/on-my-way": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Report or change the expected arrival time */
        post: operations["reportOnMyWay"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/assignments/{id}/arrive": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Report arrival at the report location */
        post: operations["reportArrival"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{id}/work-history": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List finished assignments: all for the worker, their companies' for an admin */
        get: operations["listWorkHistory"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}/incidents": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the callouts that are filling and the crews that are out or about to report */
        get: operations["listActiveIncidents"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/opportunities/{id}/incident": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the crew of an opportunity with its arrivals and messages */
        get: operations["getIncident"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/opportunities/{id}/incident/extension": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List who can and cannot stay until endsAt */
        get: operations["previewExtension"];
        put?: never;
        /** Extend the opportunity and everyone who can stay until endsAt */
        post: operations["extendIncident"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/opportunities/{id}/incident/check-ins": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Check members in, or undo their check-in */
        put: operations["setCheckIns"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/opportunities/{id}/incident/contact": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set whom the crew calls */
        put: operations["setIncidentContact"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/opportunities/{id}/incident/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send a message to the active crew */
        post: operations["sendCrewMessage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/opportunities/{id}/incident/release": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Release the members in offerIds, or with all: true everyone */
        post: operations["releaseAssignments"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/opportunities/{id}/manifest": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the crew manifest as CSV or PDF */
        get: operations["downloadManifest"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/opportunities/{id}/manifest/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the content of the crew manifest */
        get: operations["getManifest"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/opportunities/{id}/manifest/guests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add a row for a person without an account */
        post: operations["addManifestGuest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/manifest-guests/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Replace the details of a guest */
        put: operations["updateManifestGuest"];
        post?: never;
        /** Remove a guest from the manifest */
        delete: operations["deleteManifestGuest"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/posts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the feed, newest first */
        get: operations["listPosts"];
        put?: never;
        /** Post as yourself or as a company that you administer */
        post: operations["createPost"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/posts/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete your post or your company's */
        delete: operations["deletePost"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/posts/{id}/like": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Like a post */
        put: operations["likePost"];
        post?: never;
        /** Remove your like */
        delete: operations["unlikePost"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/posts/{id}/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Report a post; reports from three users hide it */
        post: operations["reportPost"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/blocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the users whom you block */
        get: operations["listBlockedUsers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/blocks/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Block a user: neither of you sees the other's posts */
        put: operations["blockUser"];
        post?: never;
        /** Unblock a user */
        delete: operations["unblockUser"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/gear": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the gear that the signed-in user holds */
        get: operations["listHeldGear"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}/gear": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a company's gear by name; retired items only with filter=retired */
        get: operations["listCompanyGear"];
        put?: never;
        /** Add a gear item */
        post: operations["createGearItem"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/companies/{id}/gear/issue": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Issue items to an active member, all or none */
        post: operations["issueGear"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/gear/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a gear item with its history */
        get: operations["getGearItem"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Edit, retire or restore a gear item */
        patch: operations["updateGearItem"];
        trace?: never;
    };
    "/gear/{id}/return": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Take an issued item back into stock */
        post: operations["returnGearItem"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the inbox, newest first, in the account's language */
        get: operations["listNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/unread-count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the unread notifications */
        get: operations["countUnreadNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/live": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Wait for the alerts that follow a cursor (long poll) */
        get: operations["pollAlerts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark every notification as read */
        post: operations["markAllNotificationsRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/test": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send yourself a test alert */
        post: operations["sendTestAlert"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/{id}/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark a notification as read */
        post: operations["markNotificationRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/push-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Store this phone's push token and alert permission, and record that the app opened */
        put: operations["savePushToken"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/open/offers/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Redirect to an offer in the app */
        get: operations["openOfferLink"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/open/join/{code}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Redirect to the join request for a code in the app */
        get: operations["openJoinLink"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        BoardItem: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            companyId: string;
            /** @enum {string} */
            kind: "job" | "training" | "event";
            title: string;
            region: components["schemas"]["Region"];
            location: components["schemas"]["Location"];
            timeZone: string;
            /** Format: date-time */
            startsAt: string;
            /** Format: date-time */
            endsAt: string;
            positionsNeeded: number;
            positions: components["schemas"]["Position"][];
            requiredCerts: string[];
            pay: components["schemas"]["Pay"] | null;
            urgent: boolean;
            /** @enum {string} */
            status: "draft" | "open" | "filled" | "closed";
            description: string;
            company: components["schemas"]["CompanySummary"];
            openingCount: number;
            distanceKm: number | null;
            qualification: components["schemas"]["Qualification"];
            application: {
                /** @enum {string} */
                type: "interested" | "applied";
                /** @enum {string} */
                status: "pending" | "accepted" | "declined" | "withdrawn";
            } | null;
        };
        /** @enum {string} */
        Region: "NWCC" | "ONCC" | "OSCC" | "NRCC" | "GBCC" | "SWCC" | "RMCC" | "AICC" | "EACC" | "SACC" | "OTHER";
        Location: {
            lat: number;
            lng: number;
            label: string;
        };
        Position: {
            code: components["schemas"]["PositionCode"];
            count: number;
            pay?: components["schemas"]["Pay"] | null;
        };
        /** @enum {string} */
        PositionCode: "FFT2" | "FFT1" | "CRWB" | "ENGB" | "ENOP" | "FAL3" | "FAL2" | "FAL1" | "FELB" | "FIRB" | "HEQB" | "ICT5" | "ICT4" | "STEN" | "TFLD" | "DIVS" | "READ" | "RADO" | "BCMG" | "PTRC" | "HECM" | "EDRC" | "IADP" | "EMTF" | "EMPF";
        Pay: {
            amount: number;
            /** @enum {string} */
            unit: "hour" | "day" | "total";
        };
        CompanySummary: {
            /** Format: uuid */
            id: string;
            name: string;
            /** @enum {string} */
            type: "company" | "agency";
            region: components["schemas"]["Region"];
            /** Format: uuid */
            logoKey: string | null;
        };
        Qualification: {
            qualifies: boolean;
            missingCerts: {
                name: string;
                /** Format: date */
                expiresOn: string | null;
            }[];
            missingPositions: {
                name: string;
                /** Format: date */
                expiresOn: string | null;
            }[];
        };
        Error: {
            error: {
                code: string;
                message: string;
                params?: {
                    [key: string]: unknown;
                };
                fields?: {
                    [key: string]: string;
                };
            };
        };
        OpportunityDetail: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            companyId: string;
            /** @enum {string} */
            kind: "job" | "training" | "event";
            title: string;
            region: components["schemas"]["Region"];
            location: components["schemas"]["Location"];
            timeZone: string;
            /** Format: date-time */
            startsAt: string;
            /** Format: date-time */
            endsAt: string;
            positionsNeeded: number;
            positions: components["schemas"]["Position"][];
            requiredCerts: string[];
            pay: components["schemas"]["Pay"] | null;
            urgent: boolean;
            /** @enum {string} */
            status: "draft" | "open" | "filled" | "closed";
            description: string;
            /** Format: date-time */
            createdAt: string;
            incidentName: string | null;
            incidentNumber: string | null;
            requestNumber: string | null;
            /** Format: date-time */
            reportAt: string | null;
            reportLocation: components["schemas"]["Location"] | null;
            reportTimeZone: string | null;
            /** Format: uuid */
            crewId: string | null;
            backfill: boolean | null;
            offerWindowMinutes: number | null;
            company: components["schemas"]["CompanySummary"];
            openingCount: number;
            requirementNames: string[];
            isAdmin: boolean;
            pendingApplicationCount: number | null;
            qualification: components["schemas"]["Qualification"];
            application: components["schemas"]["Application"] | null;
            /** Format: uuid */
            offerId: string | null;
        };
        Application: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            opportunityId: string;
            /** Format: uuid */
            userId: string;
            /** @enum {string} */
            type: "interested" | "applied";
            /** @enum {string} */
            status: "pending" | "accepted" | "declined" | "withdrawn";
            note: string;
            sharePhone: boolean;
            /** Format: date-time */
            createdAt: string;
        };
        CompanyOpportunity: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            companyId: string;
            /** @enum {string} */
            kind: "job" | "training" | "event";
            title: string;
            region: components["schemas"]["Region"];
            location: components["schemas"]["Location"];
            timeZone: string;
            /** Format: date-time */
            startsAt: string;
            /** Format: date-time */
            endsAt: string;
            positionsNeeded: number;
            positions: components["schemas"]["Position"][];
            requiredCerts: string[];
            pay: components["schemas"]["Pay"] | null;
            urgent: boolean;
            /** @enum {string} */
            status: "draft" | "open" | "filled" | "closed";
            company: components["schemas"]["CompanySummary"];
            openingCount: number;
            pendingApplicationCount: number;
        };
        Session: {
            token: string;
            user: components["schemas"]["Account"];
        };
        Account: {
            displayName: string;
            /** Format: uuid */
            photoKey: string | null;
            homeBase: components["schemas"]["Location"] | null;
            phone: string | null;
            phoneVisible: boolean;
            bio: string;
            yearsExperience: number;
            languages: string[];
            /** @enum {string} */
            language: "en" | "es";
            isWorker: boolean;
            emergencyContact: components["schemas"]["EmergencyContact"] | null;
            mutedNotificationTypes: ("offer" | "assignment" | "callout" | "invite" | "application" | "opportunity" | "certification" | "gear" | "account")[];
            /** Format: uuid */
            id: string;
            email: string;
            /** Format: date-time */
            createdAt: string;
            companies: {
                /** Format: uuid */
                id: string;
                name: string;
                /** @enum {string} */
                type: "company" | "agency";
                region: components["schemas"]["Region"];
                /** Format: uuid */
                logoKey: string | null;
                /** @enum {string} */
                role: "owner" | "admin";
            }[];
        };
        EmergencyContact: {
            name: string;
            phone: string;
            /** @default  */
            relationship: string;
        };
        UserSearchResult: {
            /** Format: uuid */
            id: string;
            displayName: string;
            /** Format: uuid */
            photoKey: string | null;
            homeBaseLabel: string | null;
            yearsExperience: number;
        };
        /** @description A value that the viewer may not see is null */
        Profile: {
            /** Format: uuid */
            id: string;
            displayName: string;
            /** Format: uuid */
            photoKey: string | null;
            bio: string;
            yearsExperience: number;
            languages: string[];
            isWorker: boolean;
            /** Format: date-time */
            createdAt: string;
            homeBase: {
                label: string;
                lat?: number;
                lng?: number;
            } | null;
            email: string | null;
            phone: string | null;
            phoneVisible: boolean;
            emergencyContact: components["schemas"]["EmergencyContact"] | null;
            certifications: components["schemas"]["Certification"][];
            evaluations: components["schemas"]["Evaluation"][] | null;
        };
        Certification: {
            name: string;
            issuer: string;
            /** Format: date */
            issuedOn: string;
            /** Format: date */
            expiresOn: string | null;
            /** Format: uuid */
            fileKey: string | null;
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            userId: string;
            /** @description The catalog code that name matches */
            code: string | null;
            isTrainee: boolean;
            mimeType: string | null;
            verifications: components["schemas"]["Verification"][];
        };
        Verification: {
            /** Format: uuid */
            certificationId: string;
            /** Format: uuid */
            companyId: string;
            company: components["schemas"]["CompanySummary"];
            verifiedBy: components["schemas"]["UserSummary"] | null;
            /** Format: date-time */
            verifiedAt: string;
        };
        UserSummary: {
            /** Format: uuid */
            id: string;
            displayName: string;
            /** Format: uuid */
            photoKey: string | null;
        };
        Evaluation: {
            title: string;
            /** Format: date */
            evaluatedOn: string;
            /** Format: uuid */
            fileKey: string;
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            userId: string;
            mimeType: string;
            sizeBytes: number;
        };
        StoredFile: {
            /** Format: uuid */
            fileKey: string;
            fileName: string;
            mimeType: string;
            sizeBytes: number;
        };
        Company: {
            /** Format: uuid */
            id: string;
            name: string;
            /** @enum {string} */
            type: "company" | "agency";
            region: components["schemas"]["Region"];
            /** Format: uuid */
            logoKey: string | null;
            description: string;
            /** Format: uuid */
            createdBy: string | null;
            /** Format: date-time */
            createdAt: string;
            media: components["schemas"]["Media"][];
            /**
             * @description The viewer's role; null when they are not an admin
             * @enum {string|null}
             */
            role: "owner" | "admin" | null;
        };
        Media: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            ownerType: "company" | "post";
            /** Format: uuid */
            ownerId: string;
            /** @enum {string} */
            kind: "photo" | "video";
            /** Format: uuid */
            fileKey: string;
            sizeBytes: number;
            width: number | null;
            height: number | null;
            durationSeconds: number | null;
            /** @description Null when the file has no thumbnail */
            placeholderColor: string | null;
        };
        CompanyAdmin: {
            /** Format: uuid */
            companyId: string;
            /** Format: uuid */
            userId: string;
            /** @enum {string} */
            role: "owner" | "admin";
            user: components["schemas"]["UserSummary"];
        };
        Membership: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            companyId: string;
            status: components["schemas"]["MembershipStatus"];
            positionsOfInterest: string[];
            /** Format: date-time */
            invitedAt: string;
            /** Format: uuid */
            userId: string;
            sharePhone: boolean;
            company: components["schemas"]["CompanySummary"];
        };
        /** @enum {string} */
        MembershipStatus: "invited" | "requested" | "active" | "declined" | "removed";
        RosterMemberDetail: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            companyId: string;
            status: components["schemas"]["MembershipStatus"];
            positionsOfInterest: string[];
            /** Format: date-time */
            invitedAt: string;
            /** Format: uuid */
            userId: string | null;
            user: components["schemas"]["UserSummary"] | null;
            /** @description The display name, else the name or address on file */
            name: string;
            email: string | null;
            phone: string | null;
            /** @description The position certifications that are valid through the dates */
            positions: {
                code: string;
                isTrainee: boolean;
            }[];
            availability: components["schemas"]["AvailabilitySummary"] | null;
            alertsEnabled: boolean | null;
            /** Format: date-time */
            lastOpenedAt: string | null;
            /** Format: date-time */
            joinedAt: string | null;
            homeBaseLabel: string | null;
            yearsExperience: number | null;
            emergencyContact: components["schemas"]["EmergencyContact"] | null;
            calendar: components["schemas"]["AvailabilityCalendar"] | null;
            issuedGear: {
                /** Format: uuid */
                id: string;
                name: string;
            }[];
        };
        /** @enum {string} */
        AvailabilitySummary: "assigned" | "committed_elsewhere" | "unavailable" | "tentative" | "available" | "partly_available" | "unmarked";
        AvailabilityCalendar: {
            /** Format: date */
            from: string;
            /** Format: date */
            to: string;
            days: {
                /** Format: uuid */
                id: string;
                /** Format: uuid */
                userId: string;
                /** Format: date */
                date: string;
                /** @enum {string} */
                state: "available" | "unavailable" | "tentative";
            }[];
            assignments: {
                /** Format: date */
                firstDate: string;
                /** Format: date */
                lastDate: string;
                /** @description True for another company's assignment */
                isElsewhere: boolean;
            }[];
        };
        RosterMember: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            companyId: string;
            status: components["schemas"]["MembershipStatus"];
            positionsOfInterest: string[];
            /** Format: date-time */
            invitedAt: string;
            /** Format: uuid */
            userId: string | null;
            user: components["schemas"]["UserSummary"] | null;
            /** @description The display name, else the name or address on file */
            name: string;
            email: string | null;
            phone: string | null;
            /** @description The position certifications that are valid through the dates */
            positions: {
                code: string;
                isTrainee: boolean;
            }[];
            availability: components["schemas"]["AvailabilitySummary"] | null;
            alertsEnabled: boolean | null;
            /** Format: date-time */
            lastOpenedAt: string | null;
        };
        RosterPage: {
            items: components["schemas"]["RosterMember"][];
            nextCursor: string | null;
            joinRequestCount: number;
        };
        RosterImport: {
            rows: components["schemas"]["RosterImportRow"][];
            counts: {
                new: number;
                existing: number;
                duplicate: number;
                invalid: number;
            };
            /** @description The invites sent; 0 for a preview */
            invitedCount: number;
        };
        RosterImportRow: {
            rowNumber: number;
            email: string;
            name: string;
            /** @enum {string} */
            status: "new" | "existing" | "duplicate" | "invalid";
            /** @enum {string} */
            reason?: "missing_email" | "invalid_email";
            /** @description The row that a duplicate repeats */
            firstRowNumber?: number;
            membershipStatus?: components["schemas"]["MembershipStatus"];
        };
        JoinCode: {
            code: string | null;
            link: string | null;
        };
        Readiness: {
            items: components["schemas"]["MemberReadiness"][];
            nextCursor: string | null;
            /** @description Numbers of members on the whole roster, whatever the page and the filter. */
            counts: {
                active: number;
                ready: number;
                available: number;
                assigned: number;
                expired: number;
                expiring: number;
                missing: number;
                unmarked: number;
            };
        };
        MemberReadiness: {
            /** Format: uuid */
            membershipId: string;
            /** Format: uuid */
            userId: string;
            user: components["schemas"]["UserSummary"];
            issues: components["schemas"]["ReadinessIssue"][];
        };
        ReadinessIssue: {
            /**
             * @description `unmarked` concerns availability and has no code.
             * @enum {string}
             */
            type: "expired" | "expiring" | "missing" | "unmarked";
            certificationCode: string | null;
            /** Format: date */
            expiresOn: string | null;
        };
        WorkerChecklist: {
            steps: {
                /** @enum {string} */
                code: "position" | "redCard" | "roster" | "availability" | "alerts";
                isDone: boolean;
            }[];
        };
        CompanyChecklist: {
            steps: {
                /** @enum {string} */
                code: "members" | "crew" | "opportunity" | "page";
                isDone: boolean;
            }[];
        };
        OwnApplication: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            opportunityId: string;
            /** Format: uuid */
            userId: string;
            /** @enum {string} */
            type: "interested" | "applied";
            /** @enum {string} */
            status: "pending" | "accepted" | "declined" | "withdrawn";
            note: string;
            sharePhone: boolean;
            /** Format: date-time */
            createdAt: string;
            opportunity: components["schemas"]["OpportunitySummary"];
            company: components["schemas"]["CompanySummary"];
        };
        OpportunitySummary: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            companyId: string;
            /** @enum {string} */
            kind: "job" | "training" | "event";
            title: string;
            region: components["schemas"]["Region"];
            location: components["schemas"]["Location"];
            timeZone: string;
            /** Format: date-time */
            startsAt: string;
            /** Format: date-time */
            endsAt: string;
            positionsNeeded: number;
            positions: components["schemas"]["Position"][];
            requiredCerts: string[];
            pay: components["schemas"]["Pay"] | null;
            urgent: boolean;
            /** @enum {string} */
            status: "draft" | "open" | "filled" | "closed";
        };
        Applicant: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            opportunityId: string;
            /** Format: uuid */
            userId: string;
            /** @enum {string} */
            type: "interested" | "applied";
            /** @enum {string} */
            status: "pending" | "accepted" | "declined" | "withdrawn";
            note: string;
            sharePhone: boolean;
            /** Format: date-time */
            createdAt: string;
            user: components["schemas"]["UserSummary"];
            yearsExperience: number;
            homeBaseLabel: string | null;
            phone: string | null;
            qualification: components["schemas"]["Qualification"];
            membershipStatus: ("invited" | "requested" | "active" | "declined" | "removed") | null;
        };
        Candidate: {
            /** Format: uuid */
            userId: string;
            user: components["schemas"]["UserSummary"];
            eligible: boolean;
            reasons: components["schemas"]["IneligibilityReason"][];
            qualifiedPositionCodes: components["schemas"]["PositionCode"][];
            /** @description One reason per position that the member cannot fill; name is its code. */
            positionReasons: components["schemas"]["IneligibilityReason"][];
            /** @enum {string} */
            availability: "available" | "unmarked" | "tentative" | "unavailable";
            positionsOfInterest: string[];
            yearsExperience: number;
            isResting: boolean;
            /** @enum {string|null} */
            previousOfferStatus: "sent" | "accepted" | "declined" | "expired" | "cancelled" | null;
        };
        IneligibilityReason: {
            /** @enum {string} */
            code: "not_active_member" | "unavailable" | "certification_missing" | "certification_expiring" | "committed_elsewhere" | "already_assigned" | "already_offered" | "already_accepted" | "already_released";
            dates?: string[];
            /** @description The certification, or for already_assigned the incident. */
            name?: string;
            /** Format: date */
            expiresOn?: string;
        };
        MemberOffer: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            opportunityId: string;
            /** Format: uuid */
            userId: string;
            positionCode: components["schemas"]["PositionCode"] | null;
            /** @enum {string} */
            status: "sent" | "accepted" | "declined" | "expired" | "cancelled";
            /** @enum {string|null} */
            cancelReason: "position_filled" | "committed_elsewhere" | "withdrawn" | "admin_cancelled" | "opportunity_closed" | "member_removed" | "member_left" | "account_deleted" | "company_deleted" | null;
            withdrawalNote: string | null;
            /** Format: date-time */
            sentAt: string;
            /** Format: date-time */
            expiresAt: string;
            /** Format: date-time */
            seenAt: string | null;
            /** Format: date-time */
            answeredAt: string | null;
            /** Format: uuid */
            recordedBy: string | null;
            /** Format: date-time */
            startsAt: string;
            /** Format: date-time */
            endsAt: string;
            /** Format: date-time */
            expectedArrivalAt: string | null;
            /** Format: date-time */
            arrivedAt: string | null;
            /** Format: date-time */
            checkedInAt: string | null;
            /** Format: date-time */
            releasedAt: string | null;
            recorder: components["schemas"]["UserSummary"] | null;
            user: components["schemas"]["UserSummary"];
            phone: string | null;
        };
        Opportunity: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            companyId: string;
            /** @enum {string} */
            kind: "job" | "training" | "event";
            title: string;
            region: components["schemas"]["Region"];
            location: components["schemas"]["Location"];
            timeZone: string;
            /** Format: date-time */
            startsAt: string;
            /** Format: date-time */
            endsAt: string;
            positionsNeeded: number;
            positions: components["schemas"]["Position"][];
            requiredCerts: string[];
            pay: components["schemas"]["Pay"] | null;
            urgent: boolean;
            /** @enum {string} */
            status: "draft" | "open" | "filled" | "closed";
            description: string;
            /** Format: date-time */
            createdAt: string;
            incidentName: string | null;
            incidentNumber: string | null;
            requestNumber: string | null;
            /** Format: date-time */
            reportAt: string | null;
            reportLocation: components["schemas"]["Location"] | null;
            reportTimeZone: string | null;
            /** Format: uuid */
            crewId: string | null;
            backfill: boolean | null;
            offerWindowMinutes: number | null;
        };
        Opening: {
            positionCode: components["schemas"]["PositionCode"] | null;
            neededCount: number;
            acceptedCount: number;
            sentCount: number;
            openCount: number;
        };
        Offer: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            opportunityId: string;
            /** Format: uuid */
            userId: string;
            positionCode: components["schemas"]["PositionCode"] | null;
            /** @enum {string} */
            status: "sent" | "accepted" | "declined" | "expired" | "cancelled";
            /** @enum {string|null} */
            cancelReason: "position_filled" | "committed_elsewhere" | "withdrawn" | "admin_cancelled" | "opportunity_closed" | "member_removed" | "member_left" | "account_deleted" | "company_deleted" | null;
            withdrawalNote: string | null;
            /** Format: date-time */
            sentAt: string;
            /** Format: date-time */
            expiresAt: string;
            /** Format: date-time */
            seenAt: string | null;
            /** Format: date-time */
            answeredAt: string | null;
            /** Format: uuid */
            recordedBy: string | null;
            /** Format: date-time */
            startsAt: string;
            /** Format: date-time */
            endsAt: string;
            /** Format: date-time */
            expectedArrivalAt: string | null;
            /** Format: date-time */
            arrivedAt: string | null;
            /** Format: date-time */
            checkedInAt: string | null;
            /** Format: date-time */
            releasedAt: string | null;
            recorder: components["schemas"]["UserSummary"] | null;
            company: components["schemas"]["CompanySummary"];
            opportunity: components["schemas"]["Opportunity"];
            pay: components["schemas"]["Pay"] | null;
            neededCount: number;
            openCount: number;
            /** @description The pending offers that accepting would cancel. Empty for an admin. */
            overlappingOffers: {
                /** Format: uuid */
                id: string;
                title: string;
                companyName: string;
            }[];
        };
        CalloutDefaults: {
            durationDays: number;
            reportLeadMinutes: number;
            requiredCerts: string[];
            windowMinutes: number;
            backfill: boolean;
            reportLocation: components["schemas"]["Location"] | null;
            reportTimeZone: string | null;
        };
        Proposal: {
            timeZone: string;
            positions: {
                code: components["schemas"]["PositionCode"];
                count: number;
                proposedUserIds: string[];
                /** @description Every member who can fill the position, most preferred first. */
                qualifiedUserIds: string[];
            }[];
            /** @description Every active member. */
            candidates: components["schemas"]["Candidate"][];
            crewMemberIds: string[];
        };
        ProposalInput: {
            positions: components["schemas"]["Position"][];
            location: {
                lat: number;
                lng: number;
            };
            /** Format: date-time */
            startsAt: string;
            /** Format: date-time */
            endsAt: string;
            /** Format: date-time */
            reportAt?: string | null;
            /** @default [] */
            requiredCerts: string[];
            /** Format: uuid */
            crewId?: string | null;
        };
        Callout: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            companyId: string;
            /** @enum {string} */
            kind: "job" | "training" | "event";
            title: string;
            region: components["schemas"]["Region"];
            location: components["schemas"]["Location"];
            timeZone: string;
            /** Format: date-time */
            startsAt: string;
            /** Format: date-time */
            endsAt: string;
            positionsNeeded: number;
            positions: components["schemas"]["Position"][];
            requiredCerts: string[];
            pay: components["schemas"]["Pay"] | null;
            urgent: boolean;
            /** @enum {string} */
            status: "draft" | "open" | "filled" | "closed";
            description: string;
            /** Format: date-time */
            createdAt: string;
            incidentName: string | null;
            incidentNumber: string | null;
            requestNumber: string | null;
            /** Format: date-time */
            reportAt: string | null;
            reportLocation: components["schemas"]["Location"] | null;
            reportTimeZone: string | null;
            /** Format: uuid */
            crewId: string | null;
            backfill: boolean | null;
            offerWindowMinutes: number | null;
            offers: {
                /** Format: uuid */
                id: string;
                /** Format: uuid */
                opportunityId: string;
                /** Format: uuid */
                userId: string;
                positionCode: components["schemas"]["PositionCode"] | null;
                /** @enum {string} */
                status: "sent" | "accepted" | "declined" | "expired" | "cancelled";
                /** @enum {string|null} */
                cancelReason: "position_filled" | "committed_elsewhere" | "withdrawn" | "admin_cancelled" | "opportunity_closed" | "member_removed" | "member_left" | "account_deleted" | "company_deleted" | null;
                withdrawalNote: string | null;
                /** Format: date-time */
                sentAt: string;
                /** Format: date-time */
                expiresAt: string;
                /** Format: date-time */
                seenAt: string | null;
                /** Format: date-time */
                answeredAt: string | null;
                /** Format: uuid */
                recordedBy: string | null;
                /** Format: date-time */
                startsAt: string;
                /** Format: date-time */
                endsAt: string;
                /** Format: date-time */
                expectedArrivalAt: string | null;
                /** Format: date-time */
                arrivedAt: string | null;
                /** Format: date-time */
                checkedInAt: string | null;
                /** Format: date-time */
                releasedAt: string | null;
            }[];
        };
        CalloutInput: {
            /**
             * @default job
             * @enum {string}
             */
            kind: "job" | "training" | "event";
            title: string;
            description?: string;
            region?: components["schemas"]["Region"];
            location: components["schemas"]["Location"];
            /** Format: date-time */
            startsAt: string;
            /** Format: date-time */
            endsAt: string;
            positionsNeeded: number;
            positions?: components["schemas"]["Position"][];
            requiredCerts?: string[];
            pay?: components["schemas"]["Pay"] | null;
            incidentName?: string | null;
            incidentNumber?: string | null;
            requestNumber?: string | null;
            /** Format: date-time */
            reportAt?: string | null;
            reportLocation?: components["schemas"]["Location"] | null;
            /** Format: uuid */
            crewId?: string | null;
            backfill?: boolean;
            /** Format: uuid */
            companyId: string;
            clientRequestId?: string;
            offers: {
                /** Format: uuid */
                userId: string;
                positionCode?: components["schemas"]["PositionCode"] | null;
            }[];
            /** @default 30 */
            windowMinutes: number;
        };
        CrewSummary: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            companyId: string;
            name: string;
            /** Format: date-time */
            createdAt: string;
            memberIds: string[];
            positions: {
                code: components["schemas"]["PositionCode"];
                count: number;
                coveredCount: number;
            }[];
            /** @description True when the crew's own members cover every position. */
            canGo: boolean;
        };
        Crew: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            companyId: string;
            name: string;
            /** Format: date-time */
            createdAt: string;
            memberIds: string[];
            positions: {
                code: components["schemas"]["PositionCode"];
                count: number;
                coveredCount: number;
            }[];
            /** @description True when the crew's own members cover every position. */
            canGo: boolean;
            members: {
                /** Format: uuid */
                userId: string;
                user: components["schemas"]["UserSummary"];
                eligible: boolean;
                reasons: components["schemas"]["IneligibilityReason"][];
                qualifiedPositionCodes: components["schemas"]["PositionCode"][];
                /** @description One reason per position that the member cannot fill; name is its code. */
                positionReasons: components["schemas"]["IneligibilityReason"][];
                /** @enum {string} */
                availability: "available" | "unmarked" | "tentative" | "unavailable";
                positionsOfInterest: string[];
                yearsExperience: number;
                isResting: boolean;
                /** @enum {string|null} */
                previousOfferStatus: "sent" | "accepted" | "declined" | "expired" | "cancelled" | null;
                positionCode: components["schemas"]["PositionCode"] | null;
            }[];
        };
        AssignmentSummary: {
            /**
             * Format: uuid
             * @description The id of the accepted offer
             */
            id: string;
            /** Format: uuid */
            opportunityId: string;
            /** Format: uuid */
            userId: string;
            positionCode: components["schemas"]["PositionCode"] | null;
            stage: components["schemas"]["AssignmentStage"];
            /** Format: date-time */
            startsAt: string;
            /** Format: date-time */
            endsAt: string;
            /** Format: date-time */
            expectedArrivalAt: string | null;
            /** Format: date-time */
            arrivedAt: string | null;
            /** Format: date-time */
            checkedInAt: string | null;
            /** @description The incident name, or else the title of the opportunity */
            title: string;
            locationLabel: string;
            timeZone: string;
            reportTimeZone: string;
            company: components["schemas"]["CompanySummary"];
        };
        /** @enum {string} */
        AssignmentStage: "confirmed" | "on_the_way" | "arrived" | "checked_in" | "released" | "completed" | "cancelled";
        Assignment: {
            /**
             * Format: uuid
             * @description The id of the accepted offer
             */
            id: string;
            /** Format: uuid */
            opportunityId: string;
            /** Format: uuid */
            userId: string;
            positionCode: components["schemas"]["PositionCode"] | null;
            stage: components["schemas"]["AssignmentStage"];
            /** Format: date-time */
            startsAt: string;
            /** Format: date-time */
            endsAt: string;
            /** Format: date-time */
            expectedArrivalAt: string | null;
            /** Format: date-time */
            arrivedAt: string | null;
            /** Format: date-time */
            checkedInAt: string | null;
            /** @description The incident name, or else the title of the opportunity */
            title: string;
            locationLabel: string;
            timeZone: string;
            reportTimeZone: string;
            company: components["schemas"]["CompanySummary"];
            opportunity: components["schemas"]["Opportunity"];
            /** @description The worker's own, to show at check-in */
            certifications: components["schemas"]["Certification"][];
            contact: components["schemas"]["IncidentContact"] | null;
            crewMates: {
                user: components["schemas"]["UserSummary"];
                positionCode: components["schemas"]["PositionCode"] | null;
            }[];
            messages: components["schemas"]["CrewMessage"][];
        };
        IncidentContact: {
            name: string;
            phone: string | null;
        };
        CrewMessage: {
            /** Format: uuid */
            id: string;
            text: string;
            author: components["schemas"]["UserSummary"];
            /** Format: date-time */
            createdAt: string;
        };
        IncidentSummary: {
            /**
             * Format: uuid
             * @description The id of the opportunity
             */
            id: string;
            title: string;
            locationLabel: string;
            timeZone: string;
            reportTimeZone: string;
            /**
             * Format: date-time
             * @description The report time, or else the start of the opportunity
             */
            startsAt: string;
            /** Format: date-time */
            endsAt: string;
            /** @enum {string} */
            status: "draft" | "open" | "filled" | "closed";
            positionsNeeded: number;
            assignedCount: number;
            checkedInCount: number;
        };
        Incident: {
            /**
             * Format: uuid
             * @description The id of the opportunity
             */
            id: string;
            title: string;
            locationLabel: string;
            timeZone: string;
            reportTimeZone: string;
            /**
             * Format: date-time
             * @description The report time, or else the start of the opportunity
             */
            startsAt: string;
            /** Format: date-time */
            endsAt: string;
            /** @enum {string} */
            status: "draft" | "open" | "filled" | "closed";
            positionsNeeded: number;
            assignedCount: number;
            checkedInCount: number;
            opportunity: components["schemas"]["Opportunity"];
            contact: components["schemas"]["IncidentContact"];
            crew: components["schemas"]["IncidentCrewMember"][];
            messages: components["schemas"]["CrewMessage"][];
        };
        IncidentCrewMember: {
            /**
             * Format: uuid
             * @description The id of the accepted offer
             */
            id: string;
            /** Format: uuid */
            opportunityId: string;
            /** Format: uuid */
            userId: string;
            positionCode: components["schemas"]["PositionCode"] | null;
            stage: components["schemas"]["AssignmentStage"];
            /** Format: date-time */
            startsAt: string;
            /** Format: date-time */
            endsAt: string;
            /** Format: date-time */
            expectedArrivalAt: string | null;
            /** Format: date-time */
            arrivedAt: string | null;
            /** Format: date-time */
            checkedInAt: string | null;
            user: components["schemas"]["UserSummary"];
            phone: string | null;
            emergencyContact: components["schemas"]["EmergencyContact"] | null;
        };
        ExtensionPreview: {
            members: {
                /** Format: uuid */
                offerId: string;
                user: components["schemas"]["UserSummary"];
                positionCode: components["schemas"]["PositionCode"] | null;
                /**
                 * Format: date-time
                 * @description The end before the extension
                 */
                endsAt: string;
                canStay: boolean;
                reasons: components["schemas"]["IneligibilityReason"][];
            }[];
        };
        Manifest: {
            title: string;
            companyName: string;
            opportunity: components["schemas"]["Opportunity"];
            rows: components["schemas"]["ManifestRow"][];
        };
        ManifestRow: {
            /**
             * Format: uuid
             * @description The id of the guest, or of the accepted offer
             */
            id: string;
            isGuest: boolean;
            name: string;
            positionCode: components["schemas"]["PositionCode"] | null;
            phone: string | null;
            emergencyContact: components["schemas"]["EmergencyContact"] | null;
        };
        Post: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            authorId: string;
            /** Format: uuid */
            companyId: string | null;
            text: string;
            likeCount: number;
            hidden: boolean;
            /** Format: date-time */
            createdAt: string;
            author: components["schemas"]["UserSummary"];
            company: components["schemas"]["CompanySummary"] | null;
            media: components["schemas"]["Media"][];
            isLiked: boolean;
            isReported: boolean;
            canDelete: boolean;
        };
        BlockedUser: {
            /** Format: uuid */
            id: string;
            displayName: string;
            /** Format: uuid */
            photoKey: string | null;
            /** Format: date-time */
            blockedAt: string;
        };
        HeldGearItem: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            companyId: string;
            name: string;
            serial: string | null;
            condition: components["schemas"]["GearCondition"];
            /** Format: uuid */
            assignedTo: string | null;
            /** Format: date */
            dueBack: string | null;
            /** @enum {string} */
            status: "in_stock" | "issued" | "overdue" | "unreturned" | "retired";
            holder: components["schemas"]["UserSummary"] | null;
            company: components["schemas"]["CompanySummary"];
        };
        /** @enum {string} */
        GearCondition: "good" | "worn" | "damaged";
        GearItem: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            companyId: string;
            name: string;
            serial: string | null;
            condition: components["schemas"]["GearCondition"];
            /** Format: uuid */
            assignedTo: string | null;
            /** Format: date */
            dueBack: string | null;
            /** @enum {string} */
            status: "in_stock" | "issued" | "overdue" | "unreturned" | "retired";
            holder: components["schemas"]["UserSummary"] | null;
        };
        GearItemDetail: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            companyId: string;
            name: string;
            serial: string | null;
            condition: components["schemas"]["GearCondition"];
            /** Format: uuid */
            assignedTo: string | null;
            /** Format: date */
            dueBack: string | null;
            /** @enum {string} */
            status: "in_stock" | "issued" | "overdue" | "unreturned" | "retired";
            holder: components["schemas"]["UserSummary"] | null;
            history: components["schemas"]["GearEvent"][];
        };
        GearEvent: {
            id: number;
            /** @enum {string} */
            type: "added" | "issued" | "returned" | "condition_changed" | "unreturned" | "retired" | "restored";
            condition: components["schemas"]["GearCondition"];
            holder: components["schemas"]["UserSummary"] | null;
            admin: components["schemas"]["UserSummary"] | null;
            /** Format: date-time */
            createdAt: string;
        };
        Notification: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            userId: string;
            /** @enum {string} */
            type: "offer" | "assignment" | "callout" | "invite" | "application" | "opportunity" | "certification" | "gear" | "account";
            event: string;
            title: string;
            body: string;
            /** @enum {string} */
            targetType: "offer" | "assignment" | "urgentFill" | "incident" | "opportunity" | "applicants" | "rosters" | "member" | "company" | "profile" | "myGear" | "gearItem" | "notificationSettings";
            /** Format: uuid */
            targetId: string;
            /** Format: uuid */
            companyId: string | null;
            read: boolean;
            /** Format: date-time */
            createdAt: string;
        };
        Alert: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            userId: string;
            /** @enum {string} */
            type: "offer" | "assignment" | "callout" | "invite" | "application" | "opportunity" | "certification" | "gear" | "account";
            event: string;
            title: string;
            body: string;
            /** @enum {string} */
            targetType: "offer" | "assignment" | "urgentFill" | "incident" | "opportunity" | "applicants" | "rosters" | "member" | "company" | "profile" | "myGear" | "gearItem" | "notificationSettings";
            /** Format: uuid */
            targetId: string;
            /** Format: uuid */
            companyId: string | null;
            read: boolean;
            /** Format: date-time */
            createdAt: string;
            offer: components["schemas"]["Offer"] | null;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    listOpportunities: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                lat?: number;
                lng?: number;
                radiusKm?: number;
                kind?: "job" | "training" | "event";
                region?: components["schemas"]["Region"];
                companyId?: string;
                search?: string;
                sort?: "soonest" | "nearest";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["BoardItem"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createOpportunity: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    kind: "job" | "training" | "event";
                    title: string;
                    description?: string;
                    region?: components["schemas"]["Region"];
                    location: components["schemas"]["Location"];
                    /** Format: date-time */
                    startsAt: string;
                    /** Format: date-time */
                    endsAt: string;
                    positionsNeeded: number;
                    positions?: components["schemas"]["Position"][];
                    requiredCerts?: string[];
                    pay?: components["schemas"]["Pay"] | null;
                    urgent?: boolean;
                    incidentName?: string | null;
                    incidentNumber?: string | null;
                    requestNumber?: string | null;
                    /** Format: date-time */
                    reportAt?: string | null;
                    reportLocation?: components["schemas"]["Location"] | null;
                    /** Format: uuid */
                    crewId?: string | null;
                    backfill?: boolean;
                    offerWindowMinutes?: number;
                    /** Format: uuid */
                    companyId: string;
                    /** @enum {string} */
                    status?: "draft" | "open";
                    clientRequestId?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OpportunityDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getOpportunity: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OpportunityDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteOpportunity: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateOpportunity: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    kind?: "job" | "training" | "event";
                    title?: string;
                    description?: string;
                    region?: components["schemas"]["Region"];
                    location?: components["schemas"]["Location"];
                    /** Format: date-time */
                    startsAt?: string;
                    /** Format: date-time */
                    endsAt?: string;
                    positionsNeeded?: number;
                    positions?: components["schemas"]["Position"][];
                    requiredCerts?: string[];
                    pay?: components["schemas"]["Pay"] | null;
                    urgent?: boolean;
                    incidentName?: string | null;
                    incidentNumber?: string | null;
                    requestNumber?: string | null;
                    /** Format: date-time */
                    reportAt?: string | null;
                    reportLocation?: components["schemas"]["Location"] | null;
                    /** Format: uuid */
                    crewId?: string | null;
                    backfill?: boolean;
                    offerWindowMinutes?: number;
                    /** @enum {string} */
                    status?: "draft" | "open" | "closed";
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OpportunityDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listCompanyOpportunities: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                status?: "draft" | "open" | "filled" | "closed";
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["CompanyOpportunity"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getTimeZone: {
        parameters: {
            query: {
                lat: number;
                lng: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        timeZone: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        status: "ok";
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    signUp: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    /** Format: email */
                    email: string;
                    /** Format: password */
                    password: string;
                    /** @enum {string} */
                    language?: "en" | "es";
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    signIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    /** Format: email */
                    email: string;
                    /** Format: password */
                    password: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    requestPasswordReset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    /** Format: email */
                    email: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    resetPassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    /** Format: email */
                    email: string;
                    code: string;
                    /** Format: password */
                    password: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    changePassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    /** Format: password */
                    currentPassword: string;
                    /** Format: password */
                    newPassword: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    displayName?: string;
                    /** Format: uuid */
                    photoKey?: string | null;
                    homeBase?: components["schemas"]["Location"] | null;
                    phone?: string | null;
                    phoneVisible?: boolean;
                    bio?: string;
                    yearsExperience?: number;
                    languages?: string[];
                    /** @enum {string} */
                    language?: "en" | "es";
                    isWorker?: boolean;
                    emergencyContact?: components["schemas"]["EmergencyContact"] | null;
                    mutedNotificationTypes?: ("offer" | "assignment" | "callout" | "invite" | "application" | "opportunity" | "certification" | "gear" | "account")[];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    searchUsers: {
        parameters: {
            query: {
                limit?: number;
                cursor?: string;
                search: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["UserSearchResult"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getProfile: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createCertification: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    name: string;
                    /** @default  */
                    issuer?: string;
                    /** Format: date */
                    issuedOn: string;
                    /**
                     * Format: date
                     * @default null
                     */
                    expiresOn?: string | null;
                    /**
                     * Format: uuid
                     * @default null
                     */
                    fileKey?: string | null;
                    clientRequestId?: string;
                    /**
                     * @description Catalog entries below this one to add with the same issuer and dates
                     * @default []
                     */
                    lowerCodes?: string[];
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Certification"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteCertification: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateCertification: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    name?: string;
                    issuer?: string;
                    /** Format: date */
                    issuedOn?: string;
                    /** Format: date */
                    expiresOn?: string | null;
                    /** Format: uuid */
                    fileKey?: string | null;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Certification"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listEvaluations: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Evaluation"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createEvaluation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    title: string;
                    /** Format: date */
                    evaluatedOn: string;
                    /** Format: uuid */
                    fileKey: string;
                    clientRequestId?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Evaluation"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteEvaluation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    uploadFile: {
        parameters: {
            query: {
                purpose: "document" | "photo" | "video";
                /** @description Replaces the multipart file name */
                fileName?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StoredFile"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    setVideoThumbnail: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                key: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    downloadFile: {
        parameters: {
            query?: {
                size?: "original" | "thumbnail";
            };
            header?: never;
            path: {
                key: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The whole file */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": string;
                };
            };
            /** @description The byte range in the Range header */
            206: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "*/*": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createCompany: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    name: string;
                    /** @enum {string} */
                    type: "company" | "agency";
                    region: components["schemas"]["Region"];
                    description?: string;
                    /** Format: uuid */
                    logoKey?: string | null;
                    clientRequestId?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Company"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getCompany: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Company"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteCompany: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateCompany: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    name?: string;
                    /** @enum {string} */
                    type?: "company" | "agency";
                    region?: components["schemas"]["Region"];
                    description?: string;
                    /** Format: uuid */
                    logoKey?: string | null;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Company"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    addCompanyMedia: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    fileKey: string;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Company"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    removeCompanyMedia: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                mediaId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Company"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listCompanyAdmins: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["CompanyAdmin"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    addCompanyAdmin: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    userId?: string;
                    /** Format: email */
                    email?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CompanyAdmin"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    removeCompanyAdmin: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    transferOwnership: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    userId: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Company"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listMemberships: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Membership"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    acceptInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    sharePhone?: boolean;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Membership"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    declineInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Membership"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getRosterMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RosterMemberDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    endMembership: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateMembership: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    sharePhone?: boolean;
                    positionsOfInterest?: components["schemas"]["PositionCode"][];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Membership"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    inviteWorker: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    userId?: string;
                    /** Format: email */
                    email?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RosterMember"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listRoster: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                from?: string;
                to?: string;
                search?: string;
                /** @description `current` selects active and invited members */
                status?: "invited" | "requested" | "active" | "declined" | "removed" | "current";
                /** @description A certification that is valid through `to` */
                certification?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RosterPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getAvailability: {
        parameters: {
            query?: {
                from?: string;
                to?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AvailabilityCalendar"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    setAvailability: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    days: {
                        /** Format: date */
                        date: string;
                        /** @enum {string|null} */
                        state: "available" | "unavailable" | "tentative" | null;
                    }[];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AvailabilityCalendar"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    importRoster: {
        parameters: {
            query?: {
                /** @description Sends the invites when true */
                confirm?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "text/csv": string;
                "application/json": {
                    text?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RosterImport"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    exportRoster: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getJoinCode: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["JoinCode"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    rotateJoinCode: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["JoinCode"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    disableJoinCode: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["JoinCode"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getCompanyByJoinCode: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                code: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CompanySummary"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createJoinRequest: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    code: string;
                    sharePhone?: boolean;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Membership"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    approveJoinRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RosterMember"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getReadiness: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                /** @description The caller's calendar date. Defaults to the UTC date. */
                today?: string;
                issueType?: "expired" | "expiring" | "missing" | "unmarked";
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Readiness"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    remindMembers: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    /**
                     * Format: date
                     * @description The caller's calendar date. Defaults to the UTC date.
                     */
                    today?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @description Excludes members who were already reminded today. */
                        remindedCount: number;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    verifyCertification: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                certificationId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Verification"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteVerification: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                certificationId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getWorkerChecklist: {
        parameters: {
            query?: {
                /** @description The caller's calendar date. Defaults to the UTC date. */
                today?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WorkerChecklist"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getCompanyChecklist: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CompanyChecklist"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listOwnApplications: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                status?: "pending" | "accepted" | "declined" | "withdrawn";
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["OwnApplication"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listApplicants: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                status?: "pending" | "accepted" | "declined" | "withdrawn";
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Applicant"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    submitApplication: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    type: "interested" | "applied";
                    /** @default  */
                    note?: string;
                    /** @default false */
                    sharePhone?: boolean;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Application"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateApplication: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    sharePhone: boolean;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Application"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    withdrawApplication: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Application"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    acceptApplication: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Applicant"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    declineApplication: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Applicant"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listCandidates: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Candidate"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listOpportunityOffers: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["MemberOffer"][];
                        nextCursor: string | null;
                        opportunity: components["schemas"]["Opportunity"];
                        openings: components["schemas"]["Opening"][];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    sendOffers: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    userIds?: string[];
                    positionCode?: components["schemas"]["PositionCode"] | null;
                    /** @description Replaces userIds for several positions. */
                    offers?: {
                        /** Format: uuid */
                        userId: string;
                        positionCode?: components["schemas"]["PositionCode"] | null;
                    }[];
                    windowMinutes?: number;
                    /** @description Sets the backfill switch of the opportunity. */
                    backfill?: boolean;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["MemberOffer"][];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listPendingOffers: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Offer"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getOffer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Offer"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    markOfferSeen: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    acceptOffer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Offer"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    declineOffer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Offer"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    withdrawOffer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    reason?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Offer"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    cancelOffer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MemberOffer"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    recordOfferAnswer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    status: "accepted" | "declined";
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MemberOffer"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getCalloutDefaults: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CalloutDefaults"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createProposal: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ProposalInput"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Proposal"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createCallout: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["CalloutInput"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Callout"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listCrews: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                /** @description Defaults to the UTC date. */
                firstDate?: string;
                /** @description Defaults to the end of a standard assignment. */
                lastDate?: string;
                timeZone?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["CrewSummary"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createCrew: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    name: string;
                    positions: components["schemas"]["Position"][];
                    memberIds?: string[];
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Crew"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getCrew: {
        parameters: {
            query?: {
                /** @description Defaults to the UTC date. */
                firstDate?: string;
                /** @description Defaults to the end of a standard assignment. */
                lastDate?: string;
                timeZone?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Crew"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteCrew: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateCrew: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    name?: string;
                    positions?: components["schemas"]["Position"][];
                    memberIds?: string[];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Crew"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listOwnAssignments: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["AssignmentSummary"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getAssignment: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Assignment"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    reportOnMyWay: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    /** Format: date-time */
                    expectedArrivalAt: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Assignment"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    reportArrival: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Assignment"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listWorkHistory: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                companyId?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["AssignmentSummary"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listActiveIncidents: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["IncidentSummary"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getIncident: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Incident"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    previewExtension: {
        parameters: {
            query: {
                endsAt: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ExtensionPreview"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    extendIncident: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    /** Format: date-time */
                    endsAt: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Incident"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    setCheckIns: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    offerIds: string[];
                    isCheckedIn: boolean;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Incident"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    setIncidentContact: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    name: string;
                    phone: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Incident"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    sendCrewMessage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    text: string;
                    clientRequestId?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Incident"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    releaseAssignments: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    offerIds?: string[];
                    /** @enum {boolean} */
                    all?: true;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Incident"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    downloadManifest: {
        parameters: {
            query?: {
                format?: "csv" | "pdf";
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The manifest file */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                    "application/pdf": string;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getManifest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Manifest"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    addManifestGuest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    name: string;
                    /** @default null */
                    positionCode?: components["schemas"]["PositionCode"] | null;
                    /** @default null */
                    phone?: string | null;
                    /** @default null */
                    emergencyContact?: components["schemas"]["EmergencyContact"] | null;
                    clientRequestId?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Manifest"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateManifestGuest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    name: string;
                    /** @default null */
                    positionCode?: components["schemas"]["PositionCode"] | null;
                    /** @default null */
                    phone?: string | null;
                    /** @default null */
                    emergencyContact?: components["schemas"]["EmergencyContact"] | null;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Manifest"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deleteManifestGuest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Manifest"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listPosts: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Post"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createPost: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    /** @description 1 to 2000 characters; an emoji counts as one */
                    text: string;
                    /** Format: uuid */
                    companyId?: string | null;
                    /** @default [] */
                    fileKeys?: string[];
                    clientRequestId?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Post"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    deletePost: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    likePost: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Post"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    unlikePost: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Post"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    reportPost: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    reason: "spam" | "harassment" | "inappropriate" | "misinformation" | "privacy" | "other";
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Post"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listBlockedUsers: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["BlockedUser"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    blockUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    unblockUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listHeldGear: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["HeldGearItem"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listCompanyGear: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
                search?: string;
                filter?: "issued" | "in_stock" | "overdue" | "damaged" | "retired";
                assignedTo?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["GearItem"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    createGearItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    name: string;
                    serial?: string | null;
                    condition?: components["schemas"]["GearCondition"];
                    clientRequestId?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GearItemDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    issueGear: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    gearItemIds: string[];
                    /** Format: uuid */
                    userId: string;
                    /**
                     * Format: date
                     * @default null
                     */
                    dueBack?: string | null;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["GearItem"][];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    getGearItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GearItemDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    updateGearItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    name?: string;
                    serial?: string | null;
                    condition?: components["schemas"]["GearCondition"];
                    /** Format: date */
                    dueBack?: string | null;
                    retired?: boolean;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GearItemDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    returnGearItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    condition: components["schemas"]["GearCondition"];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GearItemDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    listNotifications: {
        parameters: {
            query?: {
                limit?: number;
                cursor?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Notification"][];
                        nextCursor: string | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    countUnreadNotifications: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        unreadCount: number;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    pollAlerts: {
        parameters: {
            query?: {
                cursor?: string;
                waitSeconds?: number | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Alert"][];
                        nextCursor: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    markAllNotificationsRead: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        unreadCount: number;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    sendTestAlert: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    markNotificationRead: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        unreadCount: number;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    savePushToken: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": {
                    token: string | null;
                    platform: string;
                    /** @default true */
                    alertsEnabled?: boolean;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    openOfferLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Redirect to the app */
            302: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
    openJoinLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                code: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Redirect to the app */
            302: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Error"];
                };
            };
        };
    };
}
