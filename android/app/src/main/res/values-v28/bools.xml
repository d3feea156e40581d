<resources>
    <bool name="is_hardware_accelerated">true</bool>
</resources>
