const ContactDetailsScreen = () => null;

export default ContactDetailsScreen;
